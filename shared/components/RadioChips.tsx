import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../theme/layout';
import { Chip } from './Chip';

interface RadioChipsProps<Value> {
  label?: string;
  values: readonly NoInfer<Value>[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A single choice among a few values, outside a form. */
export function RadioChips<Value extends string | number>({
  label,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: RadioChipsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrappingRow}>
      {values.map(value => (
        <Chip
          key={value}
          label={formatValue(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}
