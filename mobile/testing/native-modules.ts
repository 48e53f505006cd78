import { phone } from './phone';

function listen<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

// Like the native modules, it makes changes one at a time and in order.
let lastWrite: Promise<unknown> = Promise.resolve();

function inOrder<T>(step: () => T | Promise<T>): Promise<T> {
  const done = lastWrite.then(step);
  lastWrite = done.catch(() => {});
  return done;
}

const write = (change: () => unknown) =>
  inOrder(async () => {
    await phone.beforeWrite();
    change();
  });

export const asyncStorage = {
  getItem: (key: string) => inOrder(() => phone.storage.get(key) ?? null),
  getAllKeys: () => inOrder(() => [...phone.storage.keys()]),
  multiGet: (keys: string[]) =>
    inOrder(() => keys.map((key) => [key, phone.storage.get(key) ?? null])),
  setItem: jest.fn((key: string, text: string) => write(() => phone.storage.set(key, text))),
  removeItem: (key: string) => write(() => phone.storage.delete(key)),
  multiRemove: (keys: string[]) => write(() => keys.forEach((key) => phone.storage.delete(key))),
};

export const secureStore = {
  getItemAsync: async (key: string) => phone.keychain.get(key) ?? null,
  setItemAsync: (key: string, text: string) => write(() => phone.keychain.set(key, text)),
  deleteItemAsync: (key: string) => write(() => phone.keychain.delete(key)),
};

export const netInfo = {
  configure: jest.fn(),
  addEventListener(listener: (state: object) => void) {
    listener({ isConnected: phone.online });
    return listen(phone.networkListeners, listener).remove;
  },
};

export const onAppState = (event: string, listener: (state: string) => void) =>
  listen(event === 'change' ? phone.appStateListeners : new Set(), listener);

function permission(name: 'camera' | 'alerts', ask: boolean) {
  if (ask && phone.permissions[name] === 'undetermined') phone.permissions[name] = 'granted';
  const status = phone.permissions[name];
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

async function launchPicker() {
  if (phone.picked instanceof Error) throw phone.picked;
  return { canceled: !phone.picked, assets: phone.picked && [phone.picked] };
}

export const imagePicker = {
  requestCameraPermissionsAsync: async () => permission('camera', true),
  launchCameraAsync: jest.fn(launchPicker),
  launchImageLibraryAsync: jest.fn(launchPicker),
};

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
  ImageManipulator: {
    manipulate() {
      const edits: Record<string, unknown> = {};
      const context = {
        crop: (crop: object) => (Object.assign(edits, { crop }), context),
        resize: (resize: object) => (Object.assign(edits, { resize }), context),
        release() {},
        renderAsync: async () => ({
          ...(edits.resize ?? edits.crop ?? phone.picked),
          release() {},
          async saveAsync({ format }: { format: string }) {
            phone.savedImages.push({ ...edits, format });
            return { base64: btoa('picture') };
          },
        }),
      };
      return context;
    },
  },
};

export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: jest.fn(async () => permission('alerts', false)),
  requestPermissionsAsync: jest.fn(async () => permission('alerts', true)),
  scheduleNotificationAsync: jest.fn(async (alert) => void phone.alerts.push(alert)),
  dismissAllNotificationsAsync: async () => void (phone.alerts = []),
  getLastNotificationResponse: () => phone.lastAlertResponse,
  clearLastNotificationResponse: () => void (phone.lastAlertResponse = null),
  addNotificationResponseReceivedListener: (listener: (response: object) => void) =>
    listen(phone.alertListeners, listener),
};
