import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { colors, space, textScale } from '@/theme';

import { AppText } from './app-text';
import { Icon } from './icon';

export function Wordmark({ large }: { large?: boolean }) {
  const side = large ? 44 : 28;
  return (
    <View style={styles.mark}>
      <View style={[styles.badge, { width: side, height: side, borderRadius: side / 4 }]}>
        <Icon name="play" size={side * 0.6} color={colors.actionInk} />
      </View>
      <AppText
        role="heading"
        variant={large ? 'figure' : 'section'}
        maxFontSizeMultiplier={textScale.bar}
      >
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.sm + 2 },
  badge: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.action },
});
