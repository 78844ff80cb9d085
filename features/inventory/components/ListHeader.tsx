import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { spacing } from '@/shared/theme/tokens';

/** The cards above a list, followed by the list's heading. */
export function ListHeader({ heading, children }: { heading: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      {children}
      <AppText role="heading" variant="subtitle">
        {heading}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.sm },
});
