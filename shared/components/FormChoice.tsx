import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { layout } from '../theme/layout';
import { Chip } from './Chip';
import type { FormFieldProps } from './FormTextField';
import { FieldFrame } from './TextField';

interface FormChoiceProps<Values extends FieldValues, Output> extends FormFieldProps<Values, Output, string | null> {
  label: string;
  hint?: string;
  options: { value: string | null; label: string }[];
}

/** A single choice among a few options, all visible. */
export function FormChoice<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  options,
}: FormChoiceProps<Values, Output>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={layout.wrappingRow}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
