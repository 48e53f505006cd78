import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

interface Props<Fields extends FieldValues, Input> extends TextFieldProps {
  control: Control<Fields, unknown, Input>;
  name: Path<Fields>;
}

/** A text field of a `useCheckedForm` form. */
export function FormField<Fields extends FieldValues, Input>(props: Props<Fields, Input>) {
  const { control, name, onChangeText, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      {...input}
    />
  );
}
