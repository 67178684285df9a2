import { formatViolation, type Violation } from '@parvis/core/messages/errors';
import {
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import { getLanguage, i18n } from '../i18n';
import { RequestError } from './requestError';
import { createContext } from 'react';

/** What Enter does in a one-line field, in a browser. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/** What every field component accepts. */
export type FieldProps<Value> = {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
  inputRef?: RefCallBack;
};

type FieldRule<Values extends FieldValues, Name extends FieldPath<Values>> = (
  value: FieldPathValue<Values, Name>,
  values: Values,
) => Violation | null;

/** Binds a field component to `form`. `validate` is a rule from `core`, the same one that the server runs. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>>(
  form: UseFormReturn<Values>,
  name: Name,
  validate?: FieldRule<Values, Name>,
): Omit<FieldProps<FieldPathValue<Values, Name>>, 'label'> {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: {
      validate(value, values) {
        const violation = validate?.(value, values);
        return violation ? formatViolation(violation, getLanguage()) : true;
      },
    },
  });
  return {
    value: field.value,
    onChange: field.onChange,
    inputRef: field.ref,
    error: fieldState.error?.message,
  };
}

/**
 * Validates `form` and calls `save`. An error that names a field is shown beside it: the API's
 * `amountCents` or `receiptId` is the form's `amount` or `receipt`. Rejects unless `save` succeeded.
 */
export async function submitForm<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => unknown,
): Promise<void> {
  try {
    await form.handleSubmit(save)();
  } catch (error) {
    const body = error instanceof RequestError ? error.body : undefined;
    const name = [body?.field, body?.field?.replace(/(Cents|Id)$/, '')].find(
      (candidate) => candidate && candidate in form.getValues(),
    );
    if (name) form.setError(name as FieldPath<Values>, { message: body?.message }, { shouldFocus: true });
    // Also shown beside the button, since the field may be scrolled out of view.
    throw error;
  }
  const names = Object.keys(form.getValues()) as FieldPath<Values>[];
  if (names.some((name) => form.getFieldState(name).invalid))
    throw new RequestError('rejected', i18n.t('Check the highlighted fields.'));
}
