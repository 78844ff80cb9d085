import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { AppDialog } from '@/shared/components/AppDialog';
import { AppText } from '@/shared/components/AppText';
import { layout } from '@/shared/theme/layout';
import { encodeQuantity, type Thousandths } from '@/shared/utils/quantity';

import type { QuantityEntryState } from '../hooks/useQuantityEntry';
import { reinterpretAsGrams } from '../services/quantityEntry';

interface ImplausibleWeightDialogProps {
  entry: QuantityEntryState;
  amount: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ImplausibleWeightDialog({
  entry,
  amount,
  onConfirm,
  onClose,
}: ImplausibleWeightDialogProps): ReactNode {
  const { t } = useTranslation();
  const weight = encodeQuantity(entry.result.quantity);
  const suggestedWeight = entry.mode === 'weight' ? reinterpretAsGrams(entry.field.text) : undefined;

  function correctWeight(correctedWeight: Thousandths): void {
    entry.field.presetText(encodeQuantity(correctedWeight));
    onClose();
  }

  return (
    <AppDialog title={t('checkout.quantity.implausibleTitle', { weight })} onClose={onClose}>
      <AppText color="textSecondary">{t('checkout.quantity.implausibleMessage', { amount })}</AppText>
      <View style={layout.stack}>
        {suggestedWeight !== undefined && (
          <AppButton
            label={t('checkout.quantity.correctWeight', { weight: encodeQuantity(suggestedWeight) })}
            onPress={() => correctWeight(suggestedWeight)}
          />
        )}
        <AppButton variant="tonal" label={t('checkout.quantity.confirmWeight', { weight })} onPress={onConfirm} />
        <AppButton variant="text" label={t('common.cancel')} onPress={onClose} />
      </View>
    </AppDialog>
  );
}
