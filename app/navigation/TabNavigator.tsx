import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasRole } from '@/features/auth/hooks/useMember';
import { ProductsScreen } from '@/features/catalog/screens/ProductsScreen';
import { CheckoutScreen } from '@/features/checkout/screens/CheckoutScreen';
import { useLowStockAlerts } from '@/features/inventory/hooks/useLowStockAlerts';
import { useLowStockCount } from '@/features/inventory/hooks/useStockLevels';
import { StockScreen } from '@/features/inventory/screens/StockScreen';
import { ReportsScreen } from '@/features/reports/screens/ReportsScreen';
import { MoreScreen } from '@/features/settings/screens/MoreScreen';
import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import type { TabParams } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { colors, fonts, radius, sizes, spacing } from '@/shared/theme/tokens';
import { forceLeftToRight } from '@/shared/utils/text';

const TAB_BAR_HEIGHT = 64;
const MAX_BADGE_COUNT = 99;
const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isManager = useHasRole('manager');
  const lowStockCount = useLowStockCount();
  useLowStockAlerts();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Checkout"
        component={CheckoutScreen}
        options={buildTabOptions(t('common.tabs.checkout'), 'cart-outline')}
      />
      {isManager && (
        <Tabs.Screen
          name="Products"
          component={ProductsScreen}
          options={{ ...buildTabOptions(t('common.tabs.products'), 'tag-outline'), freezeOnBlur: true }}
        />
      )}
      {isManager && (
        <Tabs.Screen name="Stock" component={StockScreen} options={buildStockTabOptions(t, lowStockCount)} />
      )}
      {isManager && (
        <Tabs.Screen
          name="Reports"
          component={ReportsScreen}
          options={buildTabOptions(t('common.tabs.reports'), 'chart-bar')}
        />
      )}
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={buildTabOptions(t('common.tabs.more'), 'dots-horizontal')}
      />
    </Tabs.Navigator>
  );
}

function buildTabOptions(label: string, icon: IconName): BottomTabNavigationOptions {
  const getColor = (isFocused: boolean) => (isFocused ? 'onPrimaryContainer' : 'textSecondary');
  return {
    tabBarAccessibilityLabel: label,
    tabBarLabel: ({ focused }) => (
      <AppText variant={focused ? 'captionStrong' : 'caption'} color={getColor(focused)} shrinksToFit>
        {label}
      </AppText>
    ),
    tabBarIcon: ({ focused }) => (
      <View style={[layout.centered, styles.indicator, focused && styles.focusedIndicator]}>
        <Icon name={icon} color={getColor(focused)} />
      </View>
    ),
  };
}

function buildStockTabOptions(t: TFunction, lowStockCount: number): BottomTabNavigationOptions {
  // Every sale changes the levels, so the hidden tab is frozen to keep that work off the checkout.
  const options = { ...buildTabOptions(t('common.tabs.stock'), 'package-variant-closed'), freezeOnBlur: true };
  if (lowStockCount === 0) return options;
  return {
    ...options,
    tabBarAccessibilityLabel: t('inventory.tabWithBadge', { total: lowStockCount }),
    tabBarBadge: lowStockCount > MAX_BADGE_COUNT ? forceLeftToRight(`${MAX_BADGE_COUNT}+`) : lowStockCount,
    tabBarBadgeStyle: styles.badge,
  };
}

const styles = StyleSheet.create({
  indicator: { width: sizes.largeTouchTarget, height: sizes.icon + spacing.xs, borderRadius: radius.md },
  badge: { end: -(spacing.sm + spacing.xs), fontFamily: fonts.semiBold },
  focusedIndicator: { backgroundColor: colors.primaryContainer },
});
