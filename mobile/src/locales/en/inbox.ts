export const inbox = {
  empty: 'Nothing new',
  emptyHint: 'New episodes of your favorites and announcements arrive here.',
  markAllRead: 'Mark all as read',
  itemLabel: '%{title}. %{body}. %{time}',
  unreadLabel: 'Unread. %{title}. %{body}. %{time}',
  tabLabel: 'Notifications, %{unread} unread',
  channel: 'Updates and announcements',
};
