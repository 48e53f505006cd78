import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { motion, radius, sizes } from '@/theme';

import { AppText } from './app-text';
import { groundFor, initialsOf } from './initials';

interface Props {
  uri: string | null | undefined;
  /** Gives the initials and the ground that stand in for a missing picture. */
  name: string;
  /** Left out, it is as wide as its parent. */
  width?: number;
  /** Width over height; a poster's 2:3 unless given. */
  ratio?: number;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function Artwork({ uri, name, width, ratio, style, children }: Props) {
  const [failedUri, setFailedUri] = useState<string>();
  const aspectRatio = ratio ?? sizes.posterRatio;
  // With only a ratio, a row would stretch it to the height of the text beside it.
  const shape = width === undefined ? { aspectRatio } : { width, height: width / aspectRatio };
  return (
    <View aria-hidden style={[styles.frame, shape, { backgroundColor: groundFor(name) }, style]}>
      {(!uri || uri === failedUri) && (
        <AppText
          variant={width !== undefined && width < 64 ? 'strong' : 'title'}
          allowFontScaling={false}
          style={styles.initials}
        >
          {initialsOf(name)}
        </AppText>
      )}
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          alt=""
          cachePolicy="memory-disk"
          contentFit="cover"
          transition={motion.fadeMs}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.poster,
  },
  initials: { opacity: 0.85 },
});
