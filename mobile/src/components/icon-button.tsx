import { StyleSheet } from 'react-native';

import { colors, radius } from '@/theme';

import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  size?: number;
  color?: string;
  /** Sets it on a dark disc, to be seen over a picture. */
  backed?: boolean;
}

export function IconButton({ icon, size, color, backed, style, ...tappable }: Props) {
  return (
    <Tappable style={[styles.button, backed && styles.backed, style]} {...tappable}>
      <Icon name={icon} size={size} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  backed: { backgroundColor: colors.scrim },
});
