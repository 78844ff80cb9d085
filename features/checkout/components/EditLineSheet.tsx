import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProduct } from '@/features/catalog/hooks/useCatalog';
import { setLineQuantity } from '@/features/sales/services/cartEditing';
import type { LineQuantity } from '@/features/sales/services/cartLines';
import { AppButton } from '@/shared/components/AppButton';
import type { CartLine } from '@/shared/database/schema/carts';
import { useAction } from '@/shared/hooks/useAction';

import { QuantitySheet } from './QuantitySheet';

interface EditLineSheetProps {
  line: CartLine;
  onDiscount: () => void;
  onClose: () => void;
}

export function EditLineSheet({ line, onDiscount, onClose }: EditLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const product = useProduct(line.productId);
  const saveQuantity = useAction((context, entry: LineQuantity) => setLineQuantity(context, line.id, entry), {
    onSuccess: onClose,
  });
  return (
    <QuantitySheet
      product={{ ...product, ...line, price: line.unitPrice }}
      initialQuantity={line.quantity}
      onSubmit={saveQuantity.run}
      onClose={onClose}
    >
      <AppButton variant="tonal" icon="sale-outline" label={t('checkout.discount.addToLine')} onPress={onDiscount} />
    </QuantitySheet>
  );
}
