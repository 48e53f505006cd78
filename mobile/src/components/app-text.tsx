import { Text, type TextProps } from 'react-native';

import { textScale, type Tone, tones, typography } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centred?: boolean;
}

export function AppText({ variant, tone, centred, style, ...text }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={textScale.content}
      {...text}
      style={[
        typography[variant ?? 'body'],
        { color: tones[tone ?? 'primary'] },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
