import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Product } from '@/features/catalog/repositories/productRepository';
import { AppButton } from '@/shared/components/AppButton';
import { IconAction } from '@/shared/components/IconAction';
import { Sheet } from '@/shared/components/Sheet';
import { layout } from '@/shared/theme/layout';
import { multiplyPrice } from '@/shared/utils/money';
import type { Thousandths } from '@/shared/utils/quantity';

import { useQuantityEntry } from '../hooks/useQuantityEntry';
import { useStockLevel } from '../hooks/useStockLevels';
import { ExcessBadge } from './ExcessBadge';
import { QuantityPad } from './QuantityPad';
import { formatCost } from './stockFormatting';

interface TransferLineSheetProps {
  product: Product;
  initialQuantity: Thousandths | undefined;
  /** Receives zero when the line is removed. */
  onSubmit: (quantity: Thousandths) => void;
  onClose: () => void;
}

export function TransferLineSheet({ product, initialQuantity, onSubmit, onClose }: TransferLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const level = useStockLevel(product.id);
  const entry = useQuantityEntry(product.sellMode, initialQuantity);
  const { quantity } = entry;
  return (
    <Sheet onClose={onClose}>
      <QuantityPad product={product} entry={entry} action={<ExcessBadge quantity={quantity} level={level} />} />
      <View style={layout.row}>
        {initialQuantity !== undefined && (
          <IconAction icon="delete-outline" label={t('inventory.transfer.removeLine')} onPress={() => onSubmit(0)} />
        )}
        <AppButton
          label={t('common.save')}
          detail={formatCost(t, multiplyPrice(level.averageCost, quantity))}
          disabled={quantity === 0}
          onPress={() => onSubmit(quantity)}
          style={layout.fill}
        />
      </View>
    </Sheet>
  );
}
