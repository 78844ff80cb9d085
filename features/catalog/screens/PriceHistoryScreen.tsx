import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMemberById } from '@/features/auth/hooks/useMember';
import { AppText } from '@/shared/components/AppText';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import type { ScreenProps } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { colors, sizes, spacing } from '@/shared/theme/tokens';
import { formatDateTime } from '@/shared/utils/dates';
import { formatMoney } from '@/shared/utils/money';

import { ProductImage } from '../components/ProductImage';
import { useProduct } from '../hooks/useCatalog';
import { usePriceChanges } from '../hooks/usePrices';
import type { PriceChange } from '../repositories/priceChangeRepository';

export function PriceHistoryScreen({ route }: ScreenProps<'PriceHistory'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const product = useProduct(route.params.productId);
  const changes = usePriceChanges(route.params.productId);
  return (
    <Screen title={t('catalog.history.title')} isScrollable={false}>
      {product && (
        <ListRow
          leading={<ProductImage product={product} />}
          title={getPrimaryName(product, language)}
          description={t('catalog.history.current')}
          value={formatMoney(product.price)}
        />
      )}
      <FlashList
        data={changes}
        keyExtractor={change => change.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon="history" title={t('catalog.history.empty')} message={t('catalog.history.emptyHint')} />
        }
        renderItem={({ item }) => <PriceChangeRow change={item} />}
      />
    </Screen>
  );
}

function PriceChangeRow({ change }: { change: PriceChange }): ReactNode {
  const { t } = useTranslation();
  const member = useMemberById(change.memberId);
  const oldPrice = formatMoney(change.oldPrice);
  const newPrice = formatMoney(change.newPrice);
  return (
    <View style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <AppText variant="bodyStrong">
          {t(`catalog.history.kinds.${change.isRemoval ? 'removal' : change.scope}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {[formatDateTime(change.changedAt), member?.name].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View accessible aria-label={t('catalog.history.change', { oldPrice, newPrice })} style={layout.row}>
        <AppText color="textSecondary" style={styles.oldPrice}>
          {oldPrice}
        </AppText>
        <AppText variant="subtitle">{newPrice}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.sm },
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    marginBottom: sizes.border,
    backgroundColor: colors.surface,
  },
  oldPrice: { textDecorationLine: 'line-through' },
});
