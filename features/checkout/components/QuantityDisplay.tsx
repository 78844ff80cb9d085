import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { encodeMoney } from '@/shared/utils/money';
import { encodeQuantity, parseQuantity } from '@/shared/utils/quantity';

import type { QuantityEntryState } from '../hooks/useQuantityEntry';
import { EntryDisplay } from './EntryDisplay';

export function QuantityDisplay({ entry: { mode, field, tare, result } }: { entry: QuantityEntryState }): ReactNode {
  const { t } = useTranslation();
  const weight = encodeQuantity(result.quantity);
  const isWithinTare = Boolean(parseQuantity(field.text)) && result.quantity === 0;
  const kilograms = { placeholder: encodeQuantity(0), unit: t('common.units.weight') };
  const propsByMode = {
    unit: { placeholder: '0', unit: t('checkout.quantity.pieces') },
    tare: { ...kilograms, hint: t('checkout.quantity.tareHint') },
    weight: {
      ...kilograms,
      hint: tare > 0 ? t('checkout.quantity.netWeight', { tare: encodeQuantity(tare), weight }) : undefined,
      errorText: isWithinTare ? t('checkout.errors.tareTooLarge') : undefined,
    },
    amount: {
      placeholder: encodeMoney(0),
      unit: t('checkout.quantity.currency'),
      hint: result.quantity > 0 ? t('checkout.quantity.weightForAmount', { weight }) : undefined,
    },
  };
  return <EntryDisplay text={field.text} {...propsByMode[mode]} />;
}
