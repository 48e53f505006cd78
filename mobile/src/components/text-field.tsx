import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, radius, sizes, space, textScale, typography } from '@/theme';

import { AppText } from './app-text';
import { ErrorText } from './error-text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  hint?: string;
  /** Fixed text before what is typed, such as "+91". */
  prefix?: string;
  /** One large centred field for a one-time code. */
  code?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, prefix, code, style, ...input }: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionStrong" tone="secondary" centred={code}>
        {label}
      </AppText>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.refused]}>
        {prefix ? (
          <AppText variant="heading" style={styles.prefix}>
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.action}
          maxFontSizeMultiplier={code ? textScale.bar : textScale.content}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, code && styles.code, style]}
        />
      </View>
      <ErrorText message={error} centred={code} />
      {hint && !error ? (
        <AppText variant="detail" tone="muted" centred={code}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action },
  refused: { borderColor: colors.dangerText },
  prefix: { paddingLeft: 14, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    padding: 14,
    fontSize: 16,
    color: colors.text,
    // The box shows focus. A browser's own ring ignores its width unless the style is set.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  code: { ...typography.figure, letterSpacing: 10, textAlign: 'center' },
});
