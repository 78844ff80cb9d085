import type { ReactNode } from 'react';

import type { Product } from '@/features/catalog/repositories/productRepository';
import { addLineQuantity } from '@/features/sales/services/cartEditing';
import type { LineQuantity } from '@/features/sales/services/cartLines';
import { useAction } from '@/shared/hooks/useAction';

import { QuantitySheet } from './QuantitySheet';

export function AddItemSheet({ product, onClose }: { product: Product; onClose: () => void }): ReactNode {
  const addItem = useAction((context, entry: LineQuantity) => addLineQuantity(context, product, entry), {
    onSuccess: onClose,
  });
  return <QuantitySheet product={product} onSubmit={addItem.run} onClose={onClose} />;
}
