import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/theme';

import { AppText } from './app-text';
import { Tappable, type TappableProps } from './tappable';

interface Props extends Omit<TappableProps, 'children'> {
  /** Given, the chip is one choice of several and has the radio role. Left out, it is a button. */
  selected?: boolean;
}

export function Chip({ label, selected, style, ...tappable }: Props) {
  return (
    <Tappable
      label={label}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...tappable}
    >
      <AppText variant="label" centred tone={selected ? 'ink' : 'primary'}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xl,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.action },
});
