import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors } from '@/theme';

import type { Fading } from './use-fading';

/** Keeps white controls readable over a bright picture. */
export function Shades({ style }: { style: Fading }) {
  return (
    <Animated.View style={[styles.layer, style]}>
      <LinearGradient colors={[colors.scrim, colors.pageClear]} style={styles.top} />
      <LinearGradient
        colors={[colors.pageClear, colors.scrim, colors.glass]}
        locations={[0, 0.6, 1]}
        style={styles.bottom}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'space-between', pointerEvents: 'none' },
  top: { height: '20%' },
  bottom: { height: '40%' },
});
