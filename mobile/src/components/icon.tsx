import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import type { ColorValue } from 'react-native';

import { colors, sizes } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorValue;
}

/** Decoration: the control around it carries the label. */
export function Icon({ name, size, color }: Props) {
  return (
    <Ionicons aria-hidden name={name} size={size ?? sizes.icon} color={color ?? colors.text} />
  );
}
