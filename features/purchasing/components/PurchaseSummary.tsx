import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { formatDateTime } from '@/shared/utils/dates';

import { useSupplier } from '../hooks/useSuppliers';
import type { Purchase } from '../repositories/purchaseRepository';
import { LineRow } from './LineRow';
import { PurchaseTotals } from './PurchaseTotals';

/** The read-only content of a received or reversed purchase. */
export function PurchaseSummary({ purchase }: { purchase: Purchase }): ReactNode {
  const { t } = useTranslation();
  const { receivedAt, reversedAt, invoiceNumber } = purchase;
  const supplier = useSupplier(purchase.supplierId);
  return (
    <>
      {reversedAt !== null && (
        <Notice tone="warning" text={t('purchasing.reversal.notice', { time: formatDateTime(reversedAt) })} />
      )}
      <Card title={supplier?.name ?? t('purchasing.noSupplier')}>
        {receivedAt !== null && <SummaryRow label={t('purchasing.receivedAt')} value={formatDateTime(receivedAt)} />}
        {invoiceNumber !== '' && <SummaryRow label={t('purchasing.invoiceNumber')} value={invoiceNumber} />}
        <PurchaseTotals purchase={purchase} />
      </Card>
      <Card isList>
        {purchase.lines.map(line => (
          <LineRow key={line.id} line={line} />
        ))}
      </Card>
    </>
  );
}
