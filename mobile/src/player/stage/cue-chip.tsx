import type { Cue } from '@microdrama/contract';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { t } from '@/i18n';
import { colors, motion, radius, space, textScale } from '@/theme';

import { usePlayback } from '../playback';

const SLIDE = { duration: motion.riseMs, easing: Easing.out(Easing.cubic) };
const SLIDE_PX = 96;

interface Props {
  onPress: (cue: Cue) => void;
}

function ProductImage({ cue }: { cue: Cue }) {
  const source = { uri: cue.product.imageUrl };
  return <Image source={source} alt="" cachePolicy="memory-disk" style={styles.image} />;
}

function LiveChip({ cue, onPress }: Props & { cue: Cue }) {
  const { title, priceText } = cue.product;
  const label = t('player.chipLabel', { product: priceText ? `${title}, ${priceText}` : title });
  const away = useSharedValue(1);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: -away.get() * SLIDE_PX }] }));

  useEffect(() => away.set(withTiming(0, SLIDE)), [away]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);

  return (
    <Animated.View style={[styles.place, sliding]}>
      <Tappable testID="cue-chip" label={label} onPress={() => onPress(cue)} style={styles.chip}>
        <ProductImage cue={cue} />
        <View style={styles.text}>
          <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={textScale.bar}>
            {title}
          </AppText>
          <View style={styles.facts}>
            <AppText variant="tag" tone="secondary" allowFontScaling={false} style={styles.ad}>
              {t('player.ad')}
            </AppText>
            {priceText ? (
              <AppText
                variant="strong"
                tone="action"
                numberOfLines={1}
                maxFontSizeMultiplier={textScale.bar}
                style={styles.price}
              >
                {priceText}
              </AppText>
            ) : null}
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
      </Tappable>
    </Animated.View>
  );
}

export function CueChip({ onPress }: Props) {
  const cue = usePlayback((state) => state.cue);
  const upcoming = usePlayback((state) => state.upcomingCue);
  return (
    <>
      {/* Drawn unseen at its real size, so that it is fetched and decoded before its moment. */}
      {upcoming && (
        <View aria-hidden style={styles.unseen}>
          <ProductImage cue={upcoming} />
        </View>
      )}
      {cue && <LiveChip key={cue.id} cue={cue} onPress={onPress} />}
    </>
  );
}

const styles = StyleSheet.create({
  place: { alignSelf: 'flex-start', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    borderRadius: radius.sheet,
    backgroundColor: colors.glass,
  },
  image: { width: 52, height: 52, borderRadius: radius.card, backgroundColor: colors.raised },
  text: { flexShrink: 1, gap: space.xs },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  ad: {
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.poster,
    textTransform: 'none',
  },
  price: { flexShrink: 1 },
  unseen: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
});
