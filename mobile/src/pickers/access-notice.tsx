import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ErrorText } from '@/components/error-text';
import { t } from '@/i18n';
import { space } from '@/theme';

import type { Access } from './access-denied';
import { openSettings } from './open-settings';

/** Says why a denied permission is needed, and links to where it can be allowed. */
export function AccessNotice({ access }: { access: Access | 'alerts' }) {
  return (
    <View style={styles.notice}>
      <ErrorText message={t(`account.access.${access}`)} />
      {openSettings && (
        <Button label={t('account.access.openSettings')} variant="outline" onPress={openSettings} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm },
});
