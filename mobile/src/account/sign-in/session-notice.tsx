import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { useAnnouncement } from '@/components/error-text';
import { Icon } from '@/components/icon';
import { colors, radius, space } from '@/theme';

/** Says why the user is looking at a sign-in. */
export function SessionNotice({ message, done }: { message: string; done?: boolean }) {
  useAnnouncement(message);
  return (
    <View accessible role="status" aria-live="polite" style={styles.notice}>
      <Icon
        name={done ? 'checkmark-circle' : 'time-outline'}
        size={22}
        color={done ? colors.success : colors.action}
      />
      <AppText style={styles.message}>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  message: { flex: 1 },
});
