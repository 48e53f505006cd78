import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, space } from '@/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';

export interface NoticeCardProps {
  icon: IconName;
  title: string;
  caption?: string;
  action?: { label: string; onPress: () => void };
}

/** Stands where content is missing, and says what to do next. */
export function NoticeCard({ icon, title, caption, action }: NoticeCardProps) {
  return (
    <View style={styles.card}>
      <AppText role="heading" variant="notice" centred>
        {title}
      </AppText>
      <View style={styles.disc}>
        <Icon name={icon} size={48} color={colors.action} />
      </View>
      {caption ? (
        <AppText tone="secondary" centred>
          {caption}
        </AppText>
      ) : null}
      {action && <Button label={action.label} onPress={() => action.onPress()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: space.xl,
    margin: sizes.gutter,
    paddingVertical: space.xxxl,
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
  disc: {
    width: 110,
    height: 110,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
});
