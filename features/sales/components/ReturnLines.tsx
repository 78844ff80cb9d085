import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/shared/components/AppButton';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { formatMoney } from '@/shared/utils/money';
import { formatQuantity, QUANTITY_SCALE, type Thousandths } from '@/shared/utils/quantity';

import { getReturnableQuantity, type RefundableLine, type RefundLine } from '../services/refundAmounts';
import { ReturnQuantitySheet } from './ReturnQuantitySheet';

interface ReturnLinesProps {
  lines: RefundableLine[];
  refundLines: RefundLine[];
  onChange: (quantities: Thousandths[]) => void;
}

/** Chooses how much of each invoice line to return. */
export function ReturnLines({ lines, refundLines, onChange }: ReturnLinesProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [editedLine, setEditedLine] = useState<{ line: RefundableLine; index: number }>();
  const findRefundLine = (index: number) => refundLines.find(line => line.originalLineIndex === index);

  function setQuantity(editedIndex: number, quantity: Thousandths): void {
    onChange(lines.map((_, index) => (index === editedIndex ? quantity : (findRefundLine(index)?.quantity ?? 0))));
    setEditedLine(undefined);
  }

  function selectLine(line: RefundableLine, index: number): void {
    const isSingleUnit = line.sellMode === 'unit' && getReturnableQuantity(line) === QUANTITY_SCALE;
    if (findRefundLine(index)) setQuantity(index, 0);
    else if (isSingleUnit) setQuantity(index, QUANTITY_SCALE);
    else setEditedLine({ line, index });
  }

  function renderLine(line: RefundableLine, index: number): ReactNode {
    const refundLine = findRefundLine(index);
    const title = getPrimaryName(line, language);
    if (getReturnableQuantity(line) === 0) {
      return (
        <ListRow
          key={index}
          title={title}
          description={t('sales.refund.fullyReturned')}
          leading={<Icon name="undo-variant" color="textSecondary" />}
        />
      );
    }
    const values = {
      quantity: formatQuantity(refundLine?.quantity ?? 0, line.sellMode),
      limit: formatQuantity(getReturnableQuantity(line), line.sellMode),
    };
    return (
      <ListRow
        key={index}
        icon={refundLine ? 'checkbox-marked' : 'checkbox-blank-outline'}
        title={title}
        description={t(`sales.refund.${refundLine ? 'selected' : 'limits'}.${line.sellMode}`, values)}
        value={refundLine && formatMoney(refundLine.refundAmount)}
        trailing={null}
        onPress={() => selectLine(line, index)}
      />
    );
  }

  return (
    <Card isList title={t('sales.refund.chooseItems')}>
      {lines.map(renderLine)}
      <AppButton
        variant="text"
        label={t('sales.refund.selectAll')}
        onPress={() => onChange(lines.map(getReturnableQuantity))}
      />
      {editedLine && (
        <ReturnQuantitySheet
          line={editedLine.line}
          onSubmit={quantity => setQuantity(editedLine.index, quantity)}
          onClose={() => setEditedLine(undefined)}
        />
      )}
    </Card>
  );
}
