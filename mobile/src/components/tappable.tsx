import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { opacity, sizes } from '@/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a label, a thumb-sized target, and pressed and disabled looks. */
export function Tappable({ label, style, disabled, ...pressable }: TappableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...pressable}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
