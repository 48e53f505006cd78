import { create } from 'zustand';

import { registerUserData, type UserStorage } from './user-data';
import { pack, unpack } from './versioned';

/**
 * A zustand store of plain data that is saved for the signed-in user, is loaded before any screen
 * shows, and is wiped with the rest. A format of another version is dropped.
 */
export function createUserStore<State extends object>(name: string, version: number, empty: State) {
  const useStore = create<State>(() => empty);
  let storage: UserStorage | null = null;

  registerUserData({
    open(opened) {
      storage = opened;
      useStore.setState(unpack<State>(version, opened.getItem(name)) ?? empty, true);
    },
    wipe() {
      storage = null;
      useStore.setState(empty, true);
    },
  });

  return {
    useStore,
    get: useStore.getState,
    /** Changes the state at once and resolves when it is stored. Ignored after a wipe. */
    async set(change: Partial<State>): Promise<void> {
      if (!storage) return;
      useStore.setState(change);
      // On a full disk the state lives on in memory, and the next change stores all of it.
      await storage.setItem(name, pack(version, useStore.getState())).catch(console.warn);
    },
  };
}
