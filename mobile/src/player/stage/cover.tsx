import type { Episode } from '@microdrama/contract';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { colors } from '@/theme';

import { pictureSize } from '../core/picture-fit';

interface Props {
  episode: Episode;
  /** The series' thumbnail, which the screen before has already loaded. */
  artwork: string | null;
  /** Whether the episode's first frame may stand in for it. */
  poster: boolean;
}

/** Lies under an episode's video, so that a wait for the picture is never black. */
export function Cover({ episode, artwork, poster }: Props) {
  const size = pictureSize(episode, useSafeAreaFrame());
  return (
    <View style={[styles.ground, size]}>
      {artwork && (
        <Image source={{ uri: artwork }} alt="" cachePolicy="memory-disk" style={styles.artwork} />
      )}
      {poster && episode.posterUrl && (
        <Image
          source={{ uri: episode.posterUrl }}
          alt=""
          priority="low"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.raised },
  artwork: { position: 'absolute', inset: 0, opacity: 0.45 },
});
