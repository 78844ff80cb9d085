import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { layout } from '../theme/layout';
import { sizes } from '../theme/tokens';
import { AppText } from './AppText';
import type { FormFieldProps } from './FormTextField';

interface FormSwitchProps<Values extends FieldValues, Output> extends FormFieldProps<Values, Output, boolean> {
  label: string;
  hint?: string;
}

export function FormSwitch<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FormSwitchProps<Values, Output>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return (
    <View style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        ) : null}
      </View>
      <Switch aria-label={label} value={field.value} onValueChange={field.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});
