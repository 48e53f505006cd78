import * as SecureStore from 'expo-secure-store';

const KEY = 'sign-in';

// Readable while the phone is locked, when the last progress is sent; never restored elsewhere.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The app's one secret: its sign-in. */
export const secret = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (text: string) => SecureStore.setItemAsync(KEY, text, options),
  remove: () => SecureStore.deleteItemAsync(KEY, options),
};
