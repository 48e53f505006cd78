import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, space, type Tone, tones } from '@/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface Props extends Omit<TappableProps, 'children' | 'label'> {
  title: string;
  subtitle?: string;
  /** For screen readers, where the title and subtitle are not enough. */
  label?: string;
  tone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  /** Under the subtitle: a badge or a progress strip. */
  children?: ReactNode;
}

export function ListRow(props: Props) {
  const { title, subtitle, label, tone, icon, leading, trailing, children, style, ...tappable } =
    props;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={tones[tone ?? 'secondary']} />}
      {leading}
      <View style={styles.text}>
        <AppText variant="row" tone={tone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ??
        (tappable.onPress && <Icon name="chevron-forward" size={18} color={colors.textMuted} />)}
    </>
  );
  if (!tappable.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Tappable
      label={label ?? (subtitle ? `${title}, ${subtitle}` : title)}
      style={[styles.row, style]}
      {...tappable}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 14,
    paddingHorizontal: sizes.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
});
