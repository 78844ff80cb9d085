import type { ReactNode } from 'react';
import {
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { translateKey } from '../locales/describeError';
import type { TranslationKey } from '../locales/resources';
import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues, Output, Value> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

type FormTextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output, string> &
  TextFieldProps & {
    /** The field that the keyboard's Next key moves to. */
    nextName?: FieldPath<Values>;
  };

export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const errorKey = fieldState.error?.message as TranslationKey | undefined;
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorText={errorKey && translateKey(t, errorKey)}
      isLeftToRight={props.keyboardType !== undefined}
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : undefined}
      onSubmitEditing={nextName && (() => form.setFocus(nextName))}
      {...props}
    />
  );
}
