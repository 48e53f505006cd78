import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, space, textScale, tones } from '@/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

const looks = {
  primary: { tone: 'ink', backgroundColor: colors.action, borderColor: colors.action },
  outline: { tone: 'primary', backgroundColor: colors.clear, borderColor: colors.outline },
  danger: { tone: 'ink', backgroundColor: colors.dangerText, borderColor: colors.dangerText },
  plain: { tone: 'link', backgroundColor: colors.clear, borderColor: colors.clear },
} as const;

interface Props extends Omit<TappableProps, 'children'> {
  variant?: keyof typeof looks;
  icon?: IconName;
  /** Shows a spinner and refuses presses. */
  busy?: boolean;
}

export function Button({ label, variant, icon, busy, disabled, style, ...tappable }: Props) {
  const { tone, ...surface } = looks[variant ?? 'primary'];
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={Boolean(disabled) || busy}
      style={[styles.button, surface, style]}
      {...tappable}
    >
      {busy && <ActivityIndicator aria-hidden color={tones[tone]} />}
      {icon && !busy && <Icon name={icon} size={18} color={tones[tone]} />}
      <AppText
        variant="button"
        tone={tone}
        centred
        maxFontSizeMultiplier={textScale.bar}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const BORDER = 1.5;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: 14 - BORDER,
    paddingHorizontal: 28 - BORDER,
    borderWidth: BORDER,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
