import { check } from '@microdrama/contract';
import { useEffect, useRef } from 'react';
import { type FieldValues, type Path, useWatch } from 'react-hook-form';
import type { Schema } from 'yup';

import { useCheckedForm } from '@/components/use-checked-form';

interface Options<Fields, Input> {
  schema: Schema<Input>;
  /** What the server holds, as the fields show it. */
  saved: Fields;
  toInput?: (fields: Fields) => FieldValues;
  onSubmit: (input: Input, changed: boolean) => unknown;
}

/**
 * A form over something that the server holds. It may open on a cached copy, so the fields that
 * the creator has not touched follow the server, and a save can't put an old value back.
 */
export function useEditorForm<Fields extends FieldValues, Input extends FieldValues>(
  options: Options<Fields, Input>,
) {
  const { schema, saved, toInput, onSubmit } = options;

  function tidied(fields: Fields): FieldValues {
    const checked = check(schema, toInput ? toInput(fields) : fields);
    return 'value' in checked ? checked.value : fields;
  }
  const savedInput = tidied(saved);
  const differs = (input: FieldValues) =>
    Object.keys(saved).some((name) => input[name] !== savedInput[name]);

  const form = useCheckedForm({
    schema,
    initial: saved,
    toInput,
    onSubmit: (input) => onSubmit(input, differs(input)),
  });
  const { control, getValues, setValue } = form;
  const typed = useWatch({ control }) as Fields;

  const shown = useRef(saved);
  useEffect(() => {
    for (const name of Object.keys(saved) as Path<Fields>[]) {
      const before: unknown = shown.current[name];
      if (saved[name] !== before && getValues(name) === before) setValue(name, saved[name]);
    }
    shown.current = saved;
  }, [saved, getValues, setValue]);

  return { ...form, typed, unsaved: differs(tidied(typed)) };
}
