import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Button } from './button';

type Choice = ComponentProps<typeof Button>;

/** Two buttons on one line, which leaves room for a form above the keyboard. Large text stacks them. */
export function ButtonPair({ lesser, main }: { lesser: Choice; main: Choice }) {
  return (
    <View style={styles.pair}>
      <Button variant="outline" {...lesser} style={styles.button} />
      <Button {...main} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
});
