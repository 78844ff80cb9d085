import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Notice } from '@/shared/components/Notice';
import { Touchable } from '@/shared/components/Touchable';
import { useStackNavigation } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { colors, radius, sizes, spacing } from '@/shared/theme/tokens';

import { useCountDraft } from '../hooks/useCountDraft';

const TASKS = [
  { key: 'purchases', route: 'Purchases', icon: 'basket-plus-outline' },
  { key: 'waste', route: 'Waste', icon: 'delete-outline' },
  { key: 'count', route: 'Counts', icon: 'clipboard-check-outline' },
  { key: 'transfer', route: 'Transfer', icon: 'swap-horizontal' },
  { key: 'suppliers', route: 'Suppliers', icon: 'truck-outline' },
] as const;

export function StockTasks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const draft = useCountDraft();
  return (
    <>
      <View style={styles.tasks}>
        {TASKS.map(({ key, route, icon }) => (
          <Touchable
            key={key}
            aria-label={t(`inventory.tasks.${key}`)}
            onPress={() => navigation.navigate(route)}
            style={styles.task}
          >
            <View style={[layout.centered, styles.icon]}>
              <Icon name={icon} color="onPrimaryContainer" />
            </View>
            <AppText variant="captionStrong" align="center">
              {t(`inventory.tasks.${key}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      {draft && (
        <Notice
          isBanner
          tone="info"
          icon="clipboard-edit-outline"
          text={t('inventory.count.inProgress')}
          onPress={() => navigation.navigate('Count')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tasks: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs, backgroundColor: colors.surface },
  task: {
    flexGrow: 1,
    minWidth: sizes.touchTarget + spacing.md,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.md,
    backgroundColor: colors.primaryContainer,
  },
});
