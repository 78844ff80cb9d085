import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Keypad } from '@/shared/components/Keypad';
import { KeypadField } from '@/shared/components/KeypadField';
import { encodeMoney, HALALAS_PER_RIYAL, parseMoney } from '@/shared/utils/money';

import type { PaymentEntryState } from '../hooks/usePaymentEntry';
import { suggestCashAmounts } from '../services/settlement';
import { PresetRow } from './PresetRow';

export function CashPayment({ entry: { total, cashField } }: { entry: PaymentEntryState }): ReactNode {
  const { t } = useTranslation();
  const exact = {
    label: t('checkout.exact'),
    isSelected: cashField.text === '',
    onPress: () => cashField.presetText(''),
  };
  const suggestions = suggestCashAmounts(total).map(amount => ({
    label: String(amount / HALALAS_PER_RIYAL),
    accessibilityLabel: t('checkout.cashSuggestion', { amount: amount / HALALAS_PER_RIYAL }),
    isSelected: parseMoney(cashField.text) === amount,
    onPress: () => cashField.presetText(encodeMoney(amount)),
  }));
  return (
    <>
      <KeypadField label={t('checkout.cashReceived')} text={cashField.text} placeholder={encodeMoney(total)} />
      <PresetRow presets={[exact, ...suggestions]} />
      <Keypad onKeyPress={cashField.pressKey} />
    </>
  );
}
