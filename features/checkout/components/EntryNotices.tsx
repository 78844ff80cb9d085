import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { IconAction } from '@/shared/components/IconAction';
import { Notice } from '@/shared/components/Notice';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { describeError } from '@/shared/locales/describeError';
import { getPrimaryName } from '@/shared/locales/names';
import { layout } from '@/shared/theme/layout';
import { colors, radius, sizes, spacing } from '@/shared/theme/tokens';
import { formatQuantity } from '@/shared/utils/quantity';
import { forceLeftToRight } from '@/shared/utils/text';

import type { AddedItem, EntryFailure } from '../hooks/useItemEntry';

const SUCCESS_DURATION_MS = 3000;

interface EntryNoticesProps {
  lastScan: AddedItem | undefined;
  failure: EntryFailure | undefined;
  onDismissFailure: () => void;
}

/** Overlays the bottom of the grid, so that no tile moves. */
export function EntryNotices({ lastScan, failure, onDismissFailure }: EntryNoticesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layout.stack, styles.overlay]}>
      {failure && (
        <View style={[layout.row, styles.failure]}>
          <Icon name="alert-circle-outline" color="error" />
          <View accessible role="alert" aria-live="assertive" style={styles.failureText}>
            <AppText variant="bodyStrong" color="error">
              {describeError(t, failure.error)}
            </AppText>
            {failure.code ? (
              <AppText variant="caption" color="error" numberOfLines={1}>
                {forceLeftToRight(failure.code)}
              </AppText>
            ) : null}
          </View>
          <IconAction icon="close" color="error" label={t('checkout.scan.dismiss')} onPress={onDismissFailure} />
        </View>
      )}
      {lastScan && <AddedNotice item={lastScan} />}
    </View>
  );
}

function AddedNotice({ item }: { item: AddedItem }): ReactNode {
  const { t } = useTranslation();
  const { product, quantity } = item;
  const name = getPrimaryName(product, useLanguage());
  const [expiredItem, setExpiredItem] = useState<AddedItem>();

  useEffect(() => {
    const timer = setTimeout(() => setExpiredItem(item), SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [item]);

  if (item === expiredItem) return null;
  const values = {
    name,
    quantity: formatQuantity(quantity, product.sellMode),
    unit: t(product.sellMode === 'weight' ? 'common.units.weight' : 'checkout.quantity.pieces'),
  };
  return (
    <View style={styles.success}>
      <Notice tone="success" text={t('checkout.scan.added', values)} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', start: spacing.sm, end: spacing.sm, bottom: spacing.sm, pointerEvents: 'box-none' },
  failure: {
    paddingStart: spacing.md,
    borderRadius: radius.sm,
    borderWidth: sizes.border,
    borderColor: colors.error,
    backgroundColor: colors.errorContainer,
  },
  failureText: { flex: 1, alignItems: 'flex-start', paddingVertical: spacing.xs },
  success: { borderRadius: radius.sm, borderWidth: sizes.border, borderColor: colors.primary, pointerEvents: 'none' },
});
