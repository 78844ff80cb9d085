import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProductImage } from '@/features/catalog/components/ProductImage';
import { useProduct } from '@/features/catalog/hooks/useCatalog';
import type { Schemas } from '@/shared/api/types';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';

import { formatAmount, formatProductQuantity, getProductName } from '../services/formatting';

type ReportProduct = Schemas['ReportProduct'];
type ProductRowProps = Omit<ComponentProps<typeof ListRow>, 'title' | 'leading'> & { product: ReportProduct };

export function ProductRow({ product, ...props }: ProductRowProps): ReactNode {
  const name = getProductName(useTranslation().t, useLanguage(), product);
  return (
    <Card isList style={styles.card}>
      <ListRow leading={<Thumbnail product={product} />} title={name} {...props} />
    </Card>
  );
}

export function TopItemRow({ item }: { item: Schemas['TopItem'] }): ReactNode {
  const { t } = useTranslation();
  const name = getProductName(t, useLanguage(), item.product);
  const quantity = formatProductQuantity(t, item.product, item.quantity);
  const amount = formatAmount(item.net_sales);
  return (
    <View accessible aria-label={`${name}, ${quantity}, ${amount}`} style={layout.row}>
      <Thumbnail product={item.product} size={spacing.xl} />
      <AppText numberOfLines={2} style={layout.fill}>
        {name}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {quantity}
      </AppText>
      <View style={styles.amount}>
        <AppText variant="bodyStrong">{amount}</AppText>
      </View>
    </View>
  );
}

function Thumbnail({ product, size }: { product: ReportProduct; size?: number }): ReactNode {
  const catalogProduct = useProduct(product.id);
  return <ProductImage product={catalogProduct ?? { nameAr: product.name_ar, nameEn: product.name_en }} size={size} />;
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.xs },
  amount: { minWidth: 2 * spacing.xl, alignItems: 'flex-end' },
});
