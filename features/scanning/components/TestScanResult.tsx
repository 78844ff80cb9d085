import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { computeLineTotal } from '@/features/sales/services/cartTotals';
import { Notice } from '@/shared/components/Notice';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { products } from '@/shared/database/schema/catalog';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { describeError } from '@/shared/locales/describeError';
import { getPrimaryName } from '@/shared/locales/names';
import { RuleError } from '@/shared/utils/errors';
import { formatMoney } from '@/shared/utils/money';
import { formatQuantity } from '@/shared/utils/quantity';

import { previewScan } from '../services/previewScan';
import type { ScannedItem } from '../services/resolveScan';
import { type LabelLayout, parseScaleLabel } from '../services/scaleLabel';
import { LabelDiagram } from './LabelDiagram';

export function TestScanResult({ code, layouts }: { code: string; layouts: LabelLayout[] }): ReactNode {
  const { t } = useTranslation();
  const result = useLiveQuery([products], previewScan, code, layouts);
  const label = parseScaleLabel(code, layouts);
  const diagram = label && <LabelDiagram code={code} layout={label.layout} />;

  if (!(result instanceof RuleError))
    return (
      <>
        {result.labelQuantity ? diagram : <Notice tone="info" text={t('scanning.test.productBarcode')} />}
        <ItemSummary {...result} />
      </>
    );
  if (!label) return <Notice tone="neutral" text={t('scanning.test.notLabel')} />;
  return (
    <>
      {diagram}
      <Notice tone="error" text={describeError(t, result)} />
    </>
  );
}

function ItemSummary({ product, labelQuantity }: ScannedItem): ReactNode {
  const { t } = useTranslation();
  const nameRow = <SummaryRow label={t('scanning.test.product')} value={getPrimaryName(product, useLanguage())} />;
  if (!labelQuantity) return nameRow;
  const { quantity, roundingDiscount = 0 } = labelQuantity;
  const total = computeLineTotal({ unitPrice: product.price, quantity, discount: roundingDiscount });
  return (
    <>
      {nameRow}
      <SummaryRow
        label={t('scanning.test.quantity')}
        value={`${formatQuantity(quantity, product.sellMode)} ${t(`common.units.${product.sellMode}`)}`}
      />
      <SummaryRow label={t('common.total')} value={formatMoney(total)} />
    </>
  );
}
