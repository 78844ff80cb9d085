import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { layout } from '../theme/layout';
import { colors, radius, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface AppDialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog that stays above the keyboard. It is open for as long as it is mounted. */
export function AppDialog({ title, onClose, children }: AppDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={layout.fill}>
          <Modal
            visible
            onDismiss={onClose}
            overlayAccessibilityLabel={t('common.close')}
            contentContainerStyle={styles.dialog}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {children}
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: sizes.contentWidth,
    maxHeight: '96%',
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.lg, gap: spacing.md },
});
