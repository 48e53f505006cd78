import AsyncStorage from '@react-native-async-storage/async-storage';

import { pack, unpack } from './versioned';

/** A stored value that belongs to the phone and outlives a wipe. Never put user data in one. */
export function deviceValue<T>(name: string, version: number) {
  const key = `device/${name}`;
  return {
    key,
    read: async () => unpack<T>(version, await AsyncStorage.getItem(key)),
    write: (value: T) => AsyncStorage.setItem(key, pack(version, value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}
