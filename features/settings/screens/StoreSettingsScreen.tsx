import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreDetails } from '@/features/stores/hooks/useStoreDetails';
import { updateStoreSettings } from '@/features/stores/services/storeSettings';
import { Card } from '@/shared/components/Card';
import { FormTextField } from '@/shared/components/FormTextField';
import { FieldFrame } from '@/shared/components/TextField';
import { layout } from '@/shared/theme/layout';

import { ChoiceChip } from '../components/ChoiceChip';
import { OnlineFormScreen } from '../components/OnlineFormScreen';
import { formatHour } from '../services/auditDetails';
import { MAX_DAY_START_HOUR, storeSettingsSchema } from '../services/settingsFields';

const HOUR_OPTIONS = Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => ({
  value: hour,
  label: formatHour(hour),
}));

export function StoreSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStoreDetails();
  const form = useForm({
    resolver: zodResolver(storeSettingsSchema),
    defaultValues: {
      business_day_start_hour: store.businessDayStartHour,
      cashier_discount_limit_percent: String(store.cashierDiscountLimitPercent),
      receipt_footer: store.receiptFooter,
    },
  });
  const { field: dayStart } = useController({ control: form.control, name: 'business_day_start_hour' });
  return (
    <OnlineFormScreen title={t('settings.menu.StoreSettings')} form={form} saveValues={updateStoreSettings}>
      <Card>
        <FieldFrame label={t('settings.store.dayStart')} hint={t('settings.store.dayStartHint')}>
          <View style={layout.row}>
            <ChoiceChip
              title={t('settings.store.dayStart')}
              options={HOUR_OPTIONS}
              selectedValue={dayStart.value}
              onSelect={dayStart.onChange}
            />
          </View>
        </FieldFrame>
      </Card>
      <Card>
        <FormTextField
          form={form}
          name="cashier_discount_limit_percent"
          nextName="receipt_footer"
          label={t('settings.store.discountLimit')}
          hint={t('settings.store.discountLimitHint')}
          keyboardType="number-pad"
        />
      </Card>
      <Card>
        <FormTextField
          form={form}
          name="receipt_footer"
          label={t('settings.store.receiptFooter')}
          hint={t('settings.store.receiptFooterHint')}
          multiline
        />
      </Card>
    </OnlineFormScreen>
  );
}
