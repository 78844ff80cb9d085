import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import { TextField, type TextFieldProps } from '@/shared/components/TextField';
import { formatMoney } from '@/shared/utils/money';

import type { PaymentEntryState } from '../hooks/usePaymentEntry';

const MAX_REFERENCE_LENGTH = 40;

export function CardPayment({ entry }: { entry: PaymentEntryState }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="info" text={t('checkout.cardInstruction', { amount: formatMoney(entry.total) })} />
      <CardReferenceField entry={entry} />
    </>
  );
}

export function CardReferenceField({
  entry,
  ...props
}: { entry: PaymentEntryState } & Partial<TextFieldProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      isLeftToRight
      label={t('checkout.cardReference')}
      hint={t('checkout.cardReferenceHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
      maxLength={MAX_REFERENCE_LENGTH}
      value={entry.cardReference}
      onChangeText={entry.setCardReference}
      {...props}
    />
  );
}
