import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { spacing } from '@/shared/theme/tokens';
import { forceLeftToRight } from '@/shared/utils/text';

interface EntryDisplayProps {
  text: string;
  placeholder: string;
  unit: string;
  hint?: string;
  errorText?: string;
}

/** The large figure above a keypad. Its caption always takes a line, so the keys never move. */
export function EntryDisplay({ text, placeholder, unit, hint, errorText }: EntryDisplayProps): ReactNode {
  return (
    <View>
      <View style={styles.figure}>
        <AppText variant="display" color={text ? 'text' : 'textSecondary'}>
          {forceLeftToRight(text || placeholder)}
        </AppText>
        <AppText variant="subtitle" color="textSecondary">
          {unit}
        </AppText>
      </View>
      <AppText role={errorText ? 'alert' : undefined} color={errorText ? 'error' : 'textSecondary'} align="center">
        {errorText ?? hint ?? ' '}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: spacing.xs },
});
