import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Repricing } from '@/features/sales/services/cartHolding';
import { AppButton } from '@/shared/components/AppButton';
import { AppDialog } from '@/shared/components/AppDialog';
import { AppText } from '@/shared/components/AppText';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { formatMoney } from '@/shared/utils/money';

export function RepricingDialog({ repricing, onClose }: { repricing: Repricing; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <AppDialog title={t('checkout.held.repricedTitle')} onClose={onClose}>
      {repricing.changes.map(({ line, newPrice }) => (
        <View key={line.id}>
          <AppText variant="bodyStrong">{getPrimaryName(line, language)}</AppText>
          <AppText color={newPrice === null ? 'error' : 'warning'}>
            {newPrice === null
              ? t('checkout.held.unavailable')
              : t('checkout.held.priceChange', {
                  oldPrice: formatMoney(line.unitPrice),
                  newPrice: formatMoney(newPrice),
                })}
          </AppText>
        </View>
      ))}
      <View>
        <SummaryRow label={t('checkout.held.oldTotal')} value={formatMoney(repricing.oldTotal)} />
        <SummaryRow isTotal label={t('checkout.held.newTotal')} value={formatMoney(repricing.newTotal)} />
      </View>
      <AppButton label={t('common.done')} onPress={onClose} />
    </AppDialog>
  );
}
