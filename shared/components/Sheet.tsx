import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, sizes, spacing } from '../theme/tokens';

const ANIMATION = { duration: 160 };

interface SheetProps {
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet as tall as its content. It is open for as long as it is mounted. */
export function Sheet({ onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  useEffect(() => {
    // With no keyboard on screen, dismissing would only blur the scanner input, possibly in the middle of a code.
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <BottomSheet
        // An accessible container would hide the controls inside it from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        // Dragging the content would cancel key presses made with a moving finger.
        enableContentPanningGesture={false}
        animationConfigs={ANIMATION}
        topInset={insets.top}
        onClose={onClose}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        style={{ marginHorizontal: Math.max(0, (width - sizes.contentWidth) / 2) }}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.md }}
        >
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg, backgroundColor: colors.surface },
  handle: { backgroundColor: colors.outlineStrong },
  content: { paddingHorizontal: spacing.md, gap: spacing.sm },
});
