import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes } from '@/theme';

import { Artwork } from './artwork';
import { Icon, type IconName } from './icon';

interface Props {
  uri: string | null | undefined;
  name?: string | null;
  size?: number;
  ringed?: boolean;
  /** Shown when there is neither a picture nor a name. */
  icon?: IconName;
}

export function Avatar({ uri, name, size, ringed, icon }: Props) {
  const width = size ?? sizes.target;
  return (
    <View style={ringed && styles.ring}>
      <Artwork uri={uri} name={name ?? ''} width={width} ratio={1} style={styles.disc}>
        {!uri && !name && (
          <Icon name={icon ?? 'person'} size={width / 2} color={colors.textSecondary} />
        )}
      </Artwork>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, backgroundColor: colors.raised },
  ring: { padding: 3, borderWidth: 2, borderColor: colors.action, borderRadius: radius.round },
});
