import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductImage } from '@/features/catalog/components/ProductImage';
import { ListRow } from '@/shared/components/ListRow';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { formatMoney } from '@/shared/utils/money';

import { usePurchaseProduct } from '../hooks/usePurchaseProduct';
import type { PurchaseLine } from '../repositories/purchaseRepository';
import { computeQuotedAmount } from '../services/purchaseAmounts';
import { isLineComplete } from '../services/receiving';
import { describeLine } from './lineTexts';

export function LineRow({ line, onPress }: { line: PurchaseLine; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const product = usePurchaseProduct(line.productId);
  return (
    <ListRow
      leading={<ProductImage product={product} />}
      title={getPrimaryName(product, language)}
      description={describeLine(t, line, product.sellMode)}
      descriptionColor={isLineComplete(line) ? 'textSecondary' : 'warning'}
      value={line.price === null ? undefined : formatMoney(computeQuotedAmount(line))}
      trailing={line.price === null ? undefined : null}
      onPress={onPress}
    />
  );
}
