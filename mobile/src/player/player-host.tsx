import { onlineManager } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { playback } from './playback';
import { Stage } from './stage/stage';

/**
 * Keeps the players and their views alive above the routes, so that the picture preloaded under
 * one screen is the very one that a tap reveals. A native modal would cover it: use none.
 */
export function PlayerHost({ children }: PropsWithChildren) {
  useEffect(() => {
    const stopFollowing = onlineManager.subscribe(() => playback.onConnectionChange());
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') playback.setPaused(true);
    });
    return () => {
      stopFollowing();
      appState.remove();
      playback.release();
    };
  }, []);

  return (
    <View style={styles.host}>
      {children}
      <Stage />
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
