import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockChip } from '@/features/auth/components/LockChip';
import { useDevice } from '@/features/auth/hooks/useDevice';
import { TaxBanner } from '@/features/invoicing/components/TaxBanner';
import { useBranch } from '@/features/stores/hooks/useStoreDetails';
import { AppText } from '@/shared/components/AppText';
import { SyncBanner } from '@/shared/components/SyncBanner';
import { layout } from '@/shared/theme/layout';
import { colors, spacing } from '@/shared/theme/tokens';

export function CheckoutHeader({ actions, children }: { actions?: ReactNode; children?: ReactNode }): ReactNode {
  const branch = useBranch();
  const device = useDevice();
  return (
    <>
      <View style={[layout.stack, styles.header]}>
        <View style={layout.row}>
          <View style={styles.title}>
            <AppText role="heading" variant="subtitle" numberOfLines={1}>
              {branch.name}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {device.label}
            </AppText>
          </View>
          {actions}
          <LockChip />
        </View>
        {children}
      </View>
      <SyncBanner />
      <TaxBanner />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, backgroundColor: colors.surface },
  title: { flex: 1, alignItems: 'flex-start' },
});
