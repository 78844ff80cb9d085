import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import type { ScreenProps } from '@/shared/navigation/routes';

import { OfflineNotice } from '../components/OfflineNotice';
import { PurchaseList } from '../components/PurchaseList';
import { SupplierSheet } from '../components/SupplierSheet';
import { createDraft } from '../services/drafts';

export function PurchasesScreen({ navigation }: ScreenProps<'Purchases'>): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const [isChoosingSupplier, setIsChoosingSupplier] = useState(false);
  const creation = useAction(
    (context, supplierId: string | null) => createDraft(context, actor, { details: { supplierId } }),
    {
      onSuccess({ id: purchaseId }) {
        setIsChoosingSupplier(false);
        navigation.navigate('Purchase', { purchaseId, isNew: true });
        navigation.navigate('PurchaseItems', { purchaseId });
      },
    }
  );
  return (
    <Screen
      title={t('purchasing.title')}
      isScrollable={false}
      footer={
        <>
          <AppButton
            variant="tonal"
            icon="clipboard-list-outline"
            label={t('purchasing.buyingList.title')}
            onPress={() => navigation.navigate('BuyingList')}
          />
          <AppButton icon="plus" label={t('purchasing.new')} onPress={() => setIsChoosingSupplier(true)} />
        </>
      }
    >
      <OfflineNotice isBanner />
      <PurchaseList />
      {isChoosingSupplier && <SupplierSheet onSelect={creation.run} onClose={() => setIsChoosingSupplier(false)} />}
    </Screen>
  );
}
