import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Payment } from '@/features/sales/repositories/saleRepository';
import { AppButton } from '@/shared/components/AppButton';
import { AppDialog } from '@/shared/components/AppDialog';
import { Keypad } from '@/shared/components/Keypad';
import { KeypadField } from '@/shared/components/KeypadField';
import { layout } from '@/shared/theme/layout';
import { encodeMoney, parseMoney } from '@/shared/utils/money';

import type { PaymentEntryState } from '../hooks/usePaymentEntry';
import { CardReferenceField } from './CardPayment';
import { type Preset, PresetRow } from './PresetRow';

const METHODS: Payment['method'][] = ['cash', 'card'];

export function SplitPayment({ entry }: { entry: PaymentEntryState }): ReactNode {
  const { t } = useTranslation();
  const { total, splitFields, cardReference } = entry;
  const [activeMethod, setActiveMethod] = useState<Payment['method']>('cash');
  const [isEditingReference, setIsEditingReference] = useState(false);
  const closeReference = () => setIsEditingReference(false);

  function fillRemainder(method: Payment['method']): void {
    const otherAmount = parseMoney(splitFields[method === 'cash' ? 'card' : 'cash'].text) ?? 0;
    splitFields[method].presetText(encodeMoney(Math.max(0, total - otherAmount)));
    setActiveMethod(method);
  }

  function activateField(method: Payment['method']): void {
    splitFields[method].presetText(splitFields[method].text);
    setActiveMethod(method);
  }

  const presets: Preset[] = [
    ...METHODS.map(method => ({ label: t(`checkout.payRemainder.${method}`), onPress: () => fillRemainder(method) })),
    { label: cardReference.trim() || t('checkout.addCardReference'), onPress: () => setIsEditingReference(true) },
  ];
  return (
    <>
      <View style={layout.row}>
        {METHODS.map(method => (
          <KeypadField
            key={method}
            label={t(`common.paymentMethods.${method}`)}
            text={splitFields[method].text}
            isActive={method === activeMethod}
            onPress={() => activateField(method)}
            style={layout.fill}
          />
        ))}
      </View>
      <PresetRow presets={presets} />
      <Keypad onKeyPress={splitFields[activeMethod].pressKey} />
      {isEditingReference && (
        <AppDialog title={t('common.paymentMethods.card')} onClose={closeReference}>
          <CardReferenceField entry={entry} autoFocus onSubmitEditing={closeReference} />
          <AppButton label={t('common.done')} onPress={closeReference} />
        </AppDialog>
      )}
    </>
  );
}
