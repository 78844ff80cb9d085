import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LineQuantity } from '@/features/sales/services/cartLines';
import { encodeQuantity } from '@/shared/utils/quantity';

import type { QuantityEntryState, QuantityMode } from '../hooks/useQuantityEntry';
import { type Preset, PresetRow } from './PresetRow';

const WEIGHTS = [
  { text: '¼', grams: 250 },
  { text: '½', grams: 500 },
  { text: '1', grams: 1000 },
  { text: '2', grams: 2000 },
];
const TARE_GRAMS = [0, 10, 50, 250, 500];
const RIYAL_AMOUNTS = ['5', '10', '15', '20'];

interface QuantityPresetsProps {
  entry: QuantityEntryState;
  onSubmit: (quantity: LineQuantity) => void;
}

export function QuantityPresets({ entry, onSubmit }: QuantityPresetsProps): ReactNode {
  const { t } = useTranslation();
  const { mode, field, tare, setMode } = entry;
  if (mode === 'unit') return null;

  const presetsByMode: Record<Exclude<QuantityMode, 'unit'>, Preset[]> = {
    weight: [
      ...WEIGHTS.map(({ text, grams }) => ({
        label: t('checkout.quantity.kilograms', { weight: text }),
        // With a tare, the cashier sees the net weight before it is added.
        onPress: () => (tare > 0 ? field.presetText(encodeQuantity(grams)) : onSubmit({ quantity: grams })),
      })),
      { label: t('checkout.quantity.tare'), isSelected: tare > 0 || undefined, onPress: () => setMode('tare') },
    ],
    amount: RIYAL_AMOUNTS.map(amount => ({
      label: t('common.amount', { amount }),
      isSelected: field.text === amount,
      onPress: () => field.presetText(amount),
    })),
    tare: TARE_GRAMS.map(grams => ({
      label: grams === 0 ? t('checkout.quantity.noTare') : t('checkout.quantity.grams', { weight: grams }),
      onPress() {
        field.presetText(encodeQuantity(grams));
        setMode('weight');
      },
    })),
  };
  return <PresetRow presets={presetsByMode[mode]} />;
}
