import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { t } from '@/i18n';
import { space } from '@/theme';

import { chooseSpeed, usePlayback } from '../playback';

const SPEEDS = [0.75, 1, 1.25, 1.5, 2];

export function SpeedChoices({ onChosen }: { onChosen: () => void }) {
  const chosen = usePlayback((state) => state.speed);
  return (
    <View role="radiogroup" aria-label={t('player.speed')} style={styles.choices}>
      {SPEEDS.map((speed) => (
        <Chip
          key={speed}
          label={t('player.rate', { speed })}
          selected={speed === chosen}
          onPress={() => {
            chooseSpeed(speed);
            onChosen();
          }}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingBottom: space.sm },
  choice: { flexGrow: 1, paddingHorizontal: space.sm },
});
