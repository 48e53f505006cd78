import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { artworkGrounds, colors, radius, sizes, space } from '@/theme';

const MOTIFS: IconName[] = ['heart', 'rainy', 'eye', 'happy', 'sparkles', 'home', 'moon'];
const TILE_WIDTH = 104;
const TILE_HEIGHT = TILE_WIDTH / sizes.posterRatio;

const upTo = (count: number) => Array.from({ length: Math.ceil(count) }, (_, index) => index);

/** Drawn, since the catalog's own posters need a sign-in. */
export function PosterWall() {
  const { width, height } = useWindowDimensions();
  return (
    <View aria-hidden style={styles.wall}>
      <View style={styles.columns}>
        {upTo(width / TILE_WIDTH + 2).map((column) => (
          <View key={column} style={[styles.column, column % 2 === 1 && styles.staggered]}>
            {upTo(height / TILE_HEIGHT).map((row) => (
              <Tile key={row} order={column * 4 + row} />
            ))}
          </View>
        ))}
      </View>
      <LinearGradient
        colors={[colors.pageClear, colors.scrim, colors.page]}
        locations={[0, 0.35, 0.72]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function Tile({ order }: { order: number }) {
  const backgroundColor = artworkGrounds[order % artworkGrounds.length];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={MOTIFS[order % MOTIFS.length] ?? 'play'} size={40} color={colors.track} />
    </View>
  );
}

const styles = StyleSheet.create({
  wall: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  columns: {
    flexDirection: 'row',
    gap: space.sm,
    marginTop: -TILE_HEIGHT / 2,
    transform: [{ rotate: '-8deg' }],
  },
  column: { gap: space.sm },
  staggered: { marginTop: -TILE_HEIGHT / 2 },
  tile: {
    width: TILE_WIDTH,
    height: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.poster,
  },
});
