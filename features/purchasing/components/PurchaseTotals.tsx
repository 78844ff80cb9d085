import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryRow } from '@/shared/components/SummaryRow';
import { formatMoney } from '@/shared/utils/money';

import type { Purchase } from '../repositories/purchaseRepository';
import { computePurchaseAmounts } from '../services/purchaseAmounts';

export function PurchaseTotals({ purchase }: { purchase: Purchase }): ReactNode {
  const { t } = useTranslation();
  const { netTotal, vat, total } = computePurchaseAmounts(purchase);
  return (
    <>
      {purchase.vatMode !== 'none' && (
        <>
          <SummaryRow label={t('purchasing.netTotal')} value={formatMoney(netTotal)} />
          <SummaryRow label={t('purchasing.vat')} value={formatMoney(vat)} />
        </>
      )}
      <SummaryRow isTotal label={t('common.total')} value={t('common.amount', { amount: formatMoney(total) })} />
    </>
  );
}
