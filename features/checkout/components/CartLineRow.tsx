import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProductImage } from '@/features/catalog/components/ProductImage';
import { useProduct } from '@/features/catalog/hooks/useCatalog';
import { computeLineTotal } from '@/features/sales/services/cartTotals';
import { AppText } from '@/shared/components/AppText';
import { IconAction } from '@/shared/components/IconAction';
import { Touchable } from '@/shared/components/Touchable';
import type { CartLine } from '@/shared/database/schema/carts';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { layout } from '@/shared/theme/layout';
import { colors, sizes, spacing } from '@/shared/theme/tokens';
import { formatMoney } from '@/shared/utils/money';
import { formatQuantity } from '@/shared/utils/quantity';
import { forceLeftToRight } from '@/shared/utils/text';

interface CartLineRowProps {
  line: CartLine;
  onEdit: () => void;
  onRemove: () => void;
}

export function CartLineRow({ line, onEdit, onRemove }: CartLineRowProps): ReactNode {
  const { t } = useTranslation();
  const product = useProduct(line.productId);
  const name = getPrimaryName(line, useLanguage());
  const formula = `${formatQuantity(line.quantity, line.sellMode)} × ${formatMoney(line.unitPrice)}`;
  const discount = line.discount > 0 && t('checkout.discount.onLine', { amount: formatMoney(line.discount) });
  const total = formatMoney(computeLineTotal(line));
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[name, formula, discount, total].filter(Boolean).join(', ')}
        onPress={onEdit}
        style={[layout.row, styles.content]}
      >
        <ProductImage product={product ?? line} />
        <View style={styles.details}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {forceLeftToRight(formula)}
          </AppText>
          {discount && (
            <AppText variant="captionStrong" color="onPrimaryContainer">
              {discount}
            </AppText>
          )}
        </View>
        <AppText variant="subtitle">{total}</AppText>
      </Touchable>
      <IconAction icon="close" color="textSecondary" label={t('checkout.removeLine', { name })} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: sizes.border,
    borderColor: colors.surfaceMuted,
  },
  content: { flex: 1, paddingVertical: spacing.sm },
  details: { flex: 1, alignItems: 'flex-start' },
});
