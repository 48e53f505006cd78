import type { SeriesCard } from '@microdrama/contract';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { haptics } from '@/components/haptics';
import { IconButton } from '@/components/icon-button';
import { t } from '@/i18n';
import { setFavorite } from '@/sync/writes';
import { colors, motion } from '@/theme';

interface Props {
  series: SeriesCard;
  favorite: boolean;
  label?: string;
  backed?: boolean;
}

const BEAT = { duration: motion.fadeMs };

export function HeartButton({ series, favorite, label, backed }: Props) {
  const scale = useSharedValue(1);
  const beating = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={beating}>
      <IconButton
        icon={favorite ? 'heart' : 'heart-outline'}
        color={favorite ? colors.danger : colors.text}
        label={label ?? t(favorite ? 'catalog.removeFavorite' : 'catalog.addFavorite')}
        backed={backed}
        onPress={() => {
          haptics.light();
          if (!favorite) scale.set(withSequence(withTiming(1.2, BEAT), withTiming(1, BEAT)));
          void setFavorite(series, !favorite);
        }}
      />
    </Animated.View>
  );
}
