import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import type { ColorName } from '@/shared/theme/tokens';

interface FigurePairProps {
  quantityText: string | undefined;
  costText: string | undefined;
  color?: ColorName;
}

/** A quantity above its cost, for the end of a row. */
export function FigurePair({ quantityText, costText, color }: FigurePairProps): ReactNode {
  return (
    <View style={styles.figures}>
      {quantityText ? (
        <AppText variant="bodyStrong" color={color}>
          {quantityText}
        </AppText>
      ) : null}
      {costText ? (
        <AppText variant="caption" color="textSecondary">
          {costText}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
});
