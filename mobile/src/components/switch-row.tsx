import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/theme';

import type { IconName } from './icon';
import { ListRow } from './list-row';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  return (
    <ListRow
      {...row}
      label={row.title}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.knob, value && styles.knobOn]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  knob: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.text },
  knobOn: { backgroundColor: colors.actionInk },
});
