import type { InboxItem } from '@microdrama/contract';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Tappable } from '@/components/tappable';
import { t } from '@/i18n';
import { colors, radius, sizes, space } from '@/theme';

import { openTarget } from './targets';

const dates = new Intl.DateTimeFormat('en-IN', { dateStyle: 'medium', timeStyle: 'short' });

export function InboxRow({ item }: { item: InboxItem }) {
  const { title, body, read } = item;
  const time = dates.format(new Date(item.createdAt));
  return (
    <Tappable
      label={t(read ? 'inbox.itemLabel' : 'inbox.unreadLabel', { title, body, time })}
      onPress={() => openTarget(item)}
      style={styles.row}
    >
      <Avatar uri={item.imageUrl} icon={item.targetType === 'none' ? 'megaphone' : 'film'} />
      <View style={styles.text}>
        <AppText variant={read ? 'body' : 'strong'}>{title}</AppText>
        <AppText variant="caption" tone="secondary">
          {body}
        </AppText>
        <AppText variant="detail" tone="muted">
          {time}
        </AppText>
      </View>
      <View style={[styles.dot, !read && styles.unread]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: 14,
    paddingHorizontal: sizes.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
  dot: { width: 9, height: 9, marginTop: 6, borderRadius: radius.round },
  unread: { backgroundColor: colors.action },
});
