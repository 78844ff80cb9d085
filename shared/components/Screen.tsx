import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../theme/layout';
import { type ColorName, colors, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

interface ScreenProps {
  title?: string;
  /** Controls at the end of the title bar. */
  actions?: ReactNode;
  /** Replaces the title bar. */
  header?: ReactNode;
  headerColor?: ColorName;
  background?: ColorName;
  /** Pinned under the content and above the keyboard. It holds the screen's main action. */
  footer?: ReactNode;
  /** Set to false when the content scrolls itself, as a FlashList does. The content then has no padding. */
  isScrollable?: boolean;
  /** For a grid or two panels. Other content is a centred column on a tablet. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, title bar, scrolling and keyboard avoidance. */
export function Screen({
  title,
  actions,
  header,
  headerColor = 'surface',
  background = 'background',
  footer,
  isScrollable = true,
  isFullWidth = false,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const frameStyle = { backgroundColor: colors[background], paddingHorizontal: Math.max(insets.left, insets.right) };
  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, frameStyle]}>
      <View style={{ paddingTop: insets.top, backgroundColor: colors[headerColor] }}>
        {header ?? <TitleBar title={title} actions={actions} isTab={isTab} />}
      </View>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[layout.contentColumn, styles.content]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[layout.fill, !isFullWidth && layout.contentColumn]}>{children}</View>
      )}
      <View style={[Boolean(footer) && styles.footerBackground, { paddingBottom: isTab ? 0 : insets.bottom }]}>
        {footer ? <View style={[layout.contentColumn, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

function TitleBar({ title, actions, isTab }: Pick<ScreenProps, 'title' | 'actions'> & { isTab: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBackAction = !isTab && navigation.canGoBack();
  return (
    <View style={[layout.row, styles.titleBar, hasBackAction && styles.titleBarWithBack]}>
      {hasBackAction && <IconAction icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />}
      <AppText role={title ? 'heading' : undefined} variant="title" shrinksToFit style={layout.fill}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  titleBar: { minHeight: sizes.largeTouchTarget, paddingStart: spacing.md, paddingEnd: spacing.sm, gap: spacing.xs },
  titleBarWithBack: { paddingStart: spacing.xs },
  content: { flexGrow: 1, padding: spacing.md, gap: spacing.md },
  footerBackground: { backgroundColor: colors.surface },
  footer: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, gap: spacing.sm },
});
