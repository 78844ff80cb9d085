import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface CardProps {
  title?: string;
  /** Removes the padding, for a card of ListRow children. */
  isList?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, isList = false, style, children }: CardProps): ReactNode {
  return (
    <View style={[styles.card, !isList && styles.padded, style]}>
      {title ? (
        <AppText role="heading" variant="subtitle" style={isList && styles.listTitle}>
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.md, backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { padding: spacing.md, gap: spacing.sm },
  listTitle: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
