import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { resources } from '@/shared/locales/resources';
import { colors } from '@/shared/theme/tokens';

const TEXTS = [resources.ar, resources.en].map(({ translation }) => translation.common.crash);

/** In both languages, because the failure can precede the choice of one. */
export function CrashScreen({ onRestart }: { onRestart: () => Promise<void> }): ReactNode {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={TEXTS.map(text => text.title).join('\n')}
        message={TEXTS.map(text => text.message).join('\n')}
      >
        <AppButton icon="restart" label={TEXTS.map(text => text.restart).join(' · ')} onPress={onRestart} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
});
