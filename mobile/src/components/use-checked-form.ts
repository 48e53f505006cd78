import { check } from '@microdrama/contract';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  useForm,
  useFormState,
} from 'react-hook-form';
import type { Schema } from 'yup';

import { t } from '@/i18n';

import { failureField, failureMessage } from './failure';

interface Options<Fields, Input> {
  /** The contract's schema, which the server checks too. */
  schema: Schema<Input>;
  initial: Fields;
  /** Turns what is typed into what the schema takes, such as text into a number. */
  toInput?: (fields: Fields) => unknown;
  /** Gets the tidied input. What it throws shows beside its field, or else as `formError`. */
  onSubmit: (input: Input) => unknown;
}

export function useCheckedForm<Fields extends FieldValues, Input>(options: Options<Fields, Input>) {
  const { schema, initial, toInput, onSubmit } = options;
  const { control, handleSubmit, setError, setValue, getValues, reset } = useForm<
    Fields,
    unknown,
    Input
  >({
    defaultValues: initial as DefaultValues<Fields>,
    resolver: (fields) => {
      const checked = check(schema, toInput ? toInput(fields) : fields);
      if ('value' in checked) return { values: checked.value, errors: {} };
      const errors = Object.entries(checked.problems).map(([name, code]) => [
        name,
        { type: code, message: t(`errors.${code}`) },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Fields> };
    },
  });
  const { isDirty, isSubmitting, errors } = useFormState({ control });

  const send = handleSubmit(async (input) => {
    try {
      await onSubmit(input);
    } catch (error) {
      const field = failureField(error);
      const place = field && field in initial ? (field as Path<Fields>) : 'root.submit';
      setError(place, { message: failureMessage(error) }, { shouldFocus: true });
    }
  });

  return {
    control,
    setValue,
    getValues,
    setError,
    reset,
    dirty: isDirty,
    submitting: isSubmitting,
    formError: errors.root?.submit?.message,
    submit: () => {
      if (!isSubmitting) void send();
    },
  };
}
