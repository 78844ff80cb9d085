import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor } from '@/features/auth/hooks/useMember';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { updateProduct } from '@/features/catalog/services/saveProduct';
import { AppButton } from '@/shared/components/AppButton';
import { Sheet } from '@/shared/components/Sheet';
import { useAction } from '@/shared/hooks/useAction';

import { useQuantityEntry } from '../hooks/useQuantityEntry';
import { QuantityPad } from './QuantityPad';

export function ReorderLevelSheet({ product, onClose }: { product: Product; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const entry = useQuantityEntry(product.sellMode, product.reorderLevel);
  const save = useAction(context => updateProduct(context, actor, product.id, { reorderLevel: entry.quantity }), {
    onSuccess: onClose,
  });
  return (
    <Sheet onClose={onClose}>
      <QuantityPad product={product} entry={entry} caption={t('inventory.reorderLevelHint')} />
      <AppButton label={t('common.save')} onPress={save.run} />
    </Sheet>
  );
}
