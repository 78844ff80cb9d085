import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor } from '@/features/auth/hooks/useMember';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { AppButton } from '@/shared/components/AppButton';
import { Sheet } from '@/shared/components/Sheet';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { useAction } from '@/shared/hooks/useAction';
import { multiplyPrice } from '@/shared/utils/money';

import { useQuantityEntry } from '../hooks/useQuantityEntry';
import { useStockLevel } from '../hooks/useStockLevels';
import { countProduct } from '../services/counts';
import { QuantityPad } from './QuantityPad';
import { formatCostChange, formatStockChange, getVarianceColor } from './stockFormatting';

/** Counts one product, and shows the variance as the quantity is typed. */
export function ProductCountSheet({ product, onClose }: { product: Product; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const level = useStockLevel(product.id);
  const entry = useQuantityEntry(product.sellMode);
  const submit = useAction(
    context => countProduct(context, actor, { productId: product.id, quantity: entry.quantity }),
    {
      onSuccess: onClose,
    }
  );
  const isEmpty = entry.text === '';
  const variance = isEmpty ? 0 : entry.quantity - level.quantity;
  return (
    <Sheet onClose={onClose}>
      <QuantityPad product={product} entry={entry}>
        <SummaryRow
          label={t('inventory.count.variance')}
          value={formatStockChange(t, variance, product.sellMode)}
          valueColor={getVarianceColor(variance)}
        />
      </QuantityPad>
      <AppButton
        label={t('inventory.count.submit')}
        detail={formatCostChange(t, multiplyPrice(level.averageCost, variance))}
        disabled={isEmpty}
        onPress={submit.run}
      />
    </Sheet>
  );
}
