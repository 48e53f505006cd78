import { Text, type TextProps } from 'react-native';

import { textScale, type Tone, tones, typography } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centred?: boolean;
}

export function AppText({ variant, tone, centred, style, ...text }: AppTextProps) {
  const face = typography[variant ?? 'body'];
  const display = face.fontSize >= typography.section.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={display ? textScale.display : textScale.content}
      {...text}
      style={[face, { color: tones[tone ?? 'primary'] }, centred && { textAlign: 'center' }, style]}
    />
  );
}
