import type { ReactNode } from 'react';
import { I18nManager, View, type ViewProps } from 'react-native';

/** A row that keeps its order in Arabic, for keypads and chart axes. */
export function LeftToRightRow({ style, ...props }: ViewProps): ReactNode {
  return <View style={[style, { flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row' }]} {...props} />;
}
