import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import type { ScreenProps } from '@/shared/navigation/routes';

import { DraftEditor } from '../components/DraftEditor';
import { ReceivedPurchaseView } from '../components/ReceivedPurchaseView';
import { useEmptyDraftCleanup, usePurchase } from '../hooks/usePurchase';

export function PurchaseScreen({ route }: ScreenProps<'Purchase'>): ReactNode {
  const { t } = useTranslation();
  const { purchaseId, isNew = false } = route.params;
  const purchase = usePurchase(purchaseId);
  useEmptyDraftCleanup(purchaseId, isNew);
  if (purchase)
    return purchase.status === 'draft' ? (
      <DraftEditor draft={purchase} />
    ) : (
      <ReceivedPurchaseView purchase={purchase} />
    );
  return (
    <Screen title={t('purchasing.draft.title')}>
      <EmptyState tone="neutral" icon="trash-can-outline" title={t('purchasing.draft.deleted')} />
    </Screen>
  );
}
