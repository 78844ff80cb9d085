import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/shared/components/AppButton';
import { useConfirm } from '@/shared/components/ConfirmProvider';

import { useSetArchived } from '../hooks/useSetArchived';
import type { Product } from '../repositories/productRepository';

export function ArchiveAction({ product, onArchived }: { product: Product; onArchived: () => void }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const setArchived = useSetArchived(onArchived);
  const { id, isArchived } = product;

  async function confirmArchive(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('catalog.archive.question'),
      message: t('catalog.archive.explanation'),
      confirmLabel: t('catalog.archive.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) setArchived.run({ id, isArchived: true });
  }

  return isArchived ? (
    <AppButton
      variant="tonal"
      icon="archive-arrow-up-outline"
      label={t('catalog.archive.restore')}
      onPress={() => setArchived.run({ id, isArchived: false })}
    />
  ) : (
    <AppButton
      variant="danger"
      icon="archive-outline"
      label={t('catalog.archive.action')}
      onPress={() => void confirmArchive()}
    />
  );
}
