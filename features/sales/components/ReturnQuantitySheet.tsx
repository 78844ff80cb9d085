import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Keypad } from '@/shared/components/Keypad';
import { KeypadField } from '@/shared/components/KeypadField';
import { Sheet } from '@/shared/components/Sheet';
import { useKeypadText } from '@/shared/hooks/useKeypadText';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { UNIT_FORMAT, WEIGHT_FORMAT } from '@/shared/utils/keypadInput';
import { formatQuantity, parseQuantity, type Thousandths } from '@/shared/utils/quantity';

import { getReturnableQuantity, type RefundableLine } from '../services/refundAmounts';

interface ReturnQuantitySheetProps {
  line: RefundableLine;
  onSubmit: (quantity: Thousandths) => void;
  onClose: () => void;
}

export function ReturnQuantitySheet({ line, onSubmit, onClose }: ReturnQuantitySheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sellMode } = line;
  const limit = getReturnableQuantity(line);
  const entry = useKeypadText(sellMode === 'weight' ? WEIGHT_FORMAT : UNIT_FORMAT, formatQuantity(limit, sellMode));
  const quantity = parseQuantity(entry.text) ?? 0;
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="title" numberOfLines={2}>
        {getPrimaryName(line, language)}
      </AppText>
      <AppText color={quantity > limit ? 'error' : 'textSecondary'}>
        {t(`sales.refund.limits.${sellMode}`, { limit: formatQuantity(limit, sellMode) })}
      </AppText>
      <KeypadField label={t('sales.refund.quantity')} text={entry.text} placeholder="0" />
      <Keypad onKeyPress={entry.pressKey} hasDecimalPoint={sellMode === 'weight'} />
      <AppButton label={t('common.done')} disabled={quantity > limit} onPress={() => onSubmit(quantity)} />
    </Sheet>
  );
}
