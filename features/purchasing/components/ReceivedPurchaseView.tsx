import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { useConfirm } from '@/shared/components/ConfirmProvider';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { useStackNavigation } from '@/shared/navigation/routes';

import type { Purchase } from '../repositories/purchaseRepository';
import { ensureCorrection } from '../services/drafts';
import { reversePurchase } from '../services/receiving';
import { PurchaseSummary } from './PurchaseSummary';

export function ReceivedPurchaseView({ purchase }: { purchase: Purchase }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const actor = useActor();
  const confirm = useConfirm();
  const isReversed = purchase.status === 'reversed';
  const productIds = purchase.lines.map(line => line.productId);
  const reversal = useAction(context => reversePurchase(context, actor, purchase.id));
  const correction = useAction(context => ensureCorrection(context, actor, purchase.id), {
    onSuccess: ({ id }) => navigation.replace('Purchase', { purchaseId: id }),
  });

  async function confirmReversal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('purchasing.reversal.title'),
      message: t('purchasing.reversal.message'),
      confirmLabel: t('purchasing.reversal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) reversal.run();
  }

  return (
    <Screen
      title={t('purchasing.purchase')}
      footer={
        isReversed ? (
          <AppButton label={t('purchasing.reversal.correct')} onPress={correction.run} />
        ) : (
          <AppButton
            label={t('purchasing.prices.open')}
            onPress={() => navigation.navigate('TodaysPrices', { productIds })}
          />
        )
      }
    >
      <PurchaseSummary purchase={purchase} />
      {!isReversed && (
        <AppButton
          variant="danger"
          icon="undo"
          label={t('purchasing.reversal.action')}
          onPress={() => void confirmReversal()}
        />
      )}
    </Screen>
  );
}
