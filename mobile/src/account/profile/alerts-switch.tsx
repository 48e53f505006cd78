import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@/components/switch-row';
import { toastFailure } from '@/components/toast';
import { t } from '@/i18n';
import { pushGateway } from '@/inbox/push-gateway';
import { AccessNotice } from '@/pickers/access-notice';
import { sizes } from '@/theme';

import { saveProfile } from './use-profile-form';

export function AlertsSwitch({ enabled }: { enabled: boolean }) {
  const [denied, setDenied] = useState(false);
  const save = useMutation({
    mutationFn: (pushEnabled: boolean) => saveProfile({ pushEnabled }),
    onSuccess(_saved, pushEnabled) {
      // The inbox follows the profile by itself. A slow gateway must not hold the switch.
      if (pushEnabled) void pushGateway.register().then((token) => setDenied(token === null));
    },
    onError: toastFailure,
  });
  const value = save.isPending ? save.variables : enabled;

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title={t('account.profile.alerts')}
        subtitle={t('account.profile.alertsHint')}
        value={value}
        onChange={(wanted) => (save.isPending ? undefined : save.mutate(wanted))}
      />
      {denied && value && (
        <View style={styles.notice}>
          <AccessNotice access="alerts" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { padding: sizes.gutter },
});
