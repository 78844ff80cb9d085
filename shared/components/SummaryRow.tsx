import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../theme/layout';
import type { ColorName } from '../theme/tokens';
import { AppText } from './AppText';

interface SummaryRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isTotal?: boolean;
}

/** A label and its figure, which a screen reader announces as "label: value". */
export function SummaryRow({ label, value, valueColor, isTotal = false }: SummaryRowProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={layout.row}>
      <AppText variant={isTotal ? 'title' : 'body'} color={isTotal ? 'text' : 'textSecondary'} style={layout.fill}>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'title' : 'bodyStrong'} color={valueColor}>
        {value}
      </AppText>
    </View>
  );
}
