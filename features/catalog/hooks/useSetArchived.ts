import { useTranslation } from 'react-i18next';

import { useActor } from '@/features/auth/hooks/useMember';
import { useToast } from '@/shared/components/ToastProvider';
import { type Action, useAction } from '@/shared/hooks/useAction';

import type { Product } from '../repositories/productRepository';
import { updateProduct } from '../services/saveProduct';

type ArchiveState = Pick<Product, 'id' | 'isArchived'>;

export function useSetArchived(onArchived?: () => void): Action<ArchiveState> {
  const { t } = useTranslation();
  const actor = useActor();
  const showToast = useToast();
  return useAction((context, { id, isArchived }: ArchiveState) => updateProduct(context, actor, id, { isArchived }), {
    onSuccess({ isArchived }) {
      showToast(t(isArchived ? 'catalog.archive.archived' : 'catalog.archive.restored'));
      if (isArchived) onArchived?.();
    },
  });
}
