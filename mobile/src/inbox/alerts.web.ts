import type { alerts as phoneAlerts } from './alerts';

/** expo-notifications raises nothing in a browser, where the tab's badge tells of new items. */
export const alerts: typeof phoneAlerts = {
  obtainPermission: async () => false,
  show: async () => undefined,
  dismissAll: async () => undefined,
  onOpened: () => () => undefined,
};
