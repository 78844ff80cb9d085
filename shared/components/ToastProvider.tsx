import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '../theme/tokens';
import { requireValue } from '../utils/errors';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 4000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

type ShowToast = (text: string, action?: ToastAction) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return requireValue(use(ToastContext), 'ToastProvider');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ id: number; text: string; action?: ToastAction }>();
  const showToast = useCallback<ShowToast>(
    (text, action) => setToast(previous => ({ id: (previous?.id ?? 0) + 1, text, action })),
    []
  );
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        // At the top, where it covers neither the main action of the screen nor the buttons of the title bar.
        <View key={toast.id} style={[StyleSheet.absoluteFill, toast.action ? styles.withAction : styles.withoutAction]}>
          <Snackbar
            visible
            duration={TOAST_DURATION_MS}
            action={toast.action}
            onDismiss={() => setToast(undefined)}
            wrapperStyle={[styles.wrapper, { top: insets.top }]}
            style={[styles.toast, !toast.action && styles.withoutAction]}
          >
            <AppText color="surface">{toast.text}</AppText>
          </Snackbar>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', alignItems: 'center', paddingHorizontal: sizes.touchTarget },
  toast: { width: '100%', maxWidth: sizes.contentWidth, margin: spacing.xs, borderRadius: radius.md },
  withAction: { pointerEvents: 'box-none' },
  withoutAction: { pointerEvents: 'none' },
});
