import { createStore, useStore } from 'zustand';

/** Whether the player's route is in front. The picture is shown a moment before it is. */
export const onWatchRoute = createStore<boolean>(() => false);

export const useOnWatchRoute = () => useStore(onWatchRoute);
