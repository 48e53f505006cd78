import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, space, type Tone, tones } from '@/theme';

import { AppText } from './app-text';

interface Props {
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, style }: Props) {
  const shade = tone ?? 'secondary';
  return (
    <View style={[styles.badge, { borderColor: tones[shade] }, style]}>
      <AppText variant="tag" tone={shade}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.round,
  },
});
