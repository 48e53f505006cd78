import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '@/theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  /** Green, for something finished. */
  done?: boolean;
  /** Given, screen readers find it as a progress bar. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressStrip({ share, done, label, style }: Props) {
  const percent = Math.round(Math.min(Math.max(share || 0, 0), 1) * 100);
  return (
    <View
      {...(label && {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      })}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, done && styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, alignSelf: 'stretch', overflow: 'hidden', backgroundColor: colors.track },
  fill: { height: '100%', backgroundColor: colors.action },
  done: { backgroundColor: colors.success },
});
