import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { useConfirm } from '@/shared/components/ConfirmProvider';
import { IconAction } from '@/shared/components/IconAction';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { useStackNavigation } from '@/shared/navigation/routes';
import { formatDateTime } from '@/shared/utils/dates';
import { formatMoney } from '@/shared/utils/money';

import type { Purchase } from '../repositories/purchaseRepository';
import { deleteDraft } from '../services/drafts';
import { computePurchaseAmounts } from '../services/purchaseAmounts';
import { isLineComplete, receivePurchase } from '../services/receiving';
import { DraftDetails } from './DraftDetails';
import { DraftLines } from './DraftLines';
import { OfflineNotice } from './OfflineNotice';

export function DraftEditor({ draft }: { draft: Purchase }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const actor = useActor();
  const confirm = useConfirm();
  const completeLines = draft.lines.filter(isLineComplete);
  const incompleteCount = draft.lines.length - completeLines.length;
  const { total } = computePurchaseAmounts({ ...draft, lines: completeLines });
  const totalText = t('common.amount', { amount: formatMoney(total) });
  const deletion = useAction(context => deleteDraft(context, actor, draft.id), {
    onSuccess: () => navigation.goBack(),
  });
  const receipt = useAction(context => receivePurchase(context, actor, draft.id), {
    onSuccess: ({ lines }) => navigation.replace('TodaysPrices', { productIds: lines.map(line => line.productId) }),
  });

  async function confirmReceipt(): Promise<void> {
    const paragraphs = [`${t('common.itemCount', { count: completeLines.length })} · ${totalText}`];
    if (incompleteCount > 0)
      paragraphs.push(t('purchasing.receipt.incomplete', { items: t('common.itemCount', { count: incompleteCount }) }));
    const question = {
      title: t('purchasing.receipt.title'),
      message: paragraphs.join('\n'),
      confirmLabel: t('purchasing.receipt.confirm'),
    };
    if (await confirm(question)) receipt.run();
  }

  async function confirmDeletion(): Promise<void> {
    const question = {
      title: t('purchasing.draft.deleteTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await confirm(question)) deletion.run();
  }

  return (
    <Screen
      title={t('purchasing.draft.title')}
      actions={
        <IconAction
          icon="trash-can-outline"
          label={t('purchasing.draft.delete')}
          onPress={() => void confirmDeletion()}
        />
      }
      footer={
        <>
          <AppButton
            variant="tonal"
            icon="plus"
            label={t('purchasing.draft.addItems')}
            onPress={() => navigation.navigate('PurchaseItems', { purchaseId: draft.id })}
          />
          <AppButton
            label={t('purchasing.receipt.action')}
            detail={totalText}
            disabled={completeLines.length === 0}
            onPress={() => void confirmReceipt()}
          />
        </>
      }
    >
      <OfflineNotice />
      {draft.originalReceivedAt !== null && (
        <Notice
          tone="info"
          text={t('purchasing.reversal.correctionNotice', { time: formatDateTime(draft.originalReceivedAt) })}
        />
      )}
      <DraftLines draft={draft} />
      <DraftDetails draft={draft} />
    </Screen>
  );
}
