import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { FormChoice } from '@/shared/components/FormChoice';
import { FormTextField } from '@/shared/components/FormTextField';

import { REASON_CODES, type RefundFormValues, STOCK_OUTCOMES } from '../services/refundForm';

interface RefundFieldsProps {
  form: UseFormReturn<RefundFormValues>;
  methods: RefundFormValues['method'][];
}

export function RefundFields({ form, methods }: RefundFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { reasonCode, method } = useWatch({ control: form.control });
  return (
    <Card>
      <FormChoice
        form={form}
        name="reasonCode"
        label={t('sales.refund.reason')}
        options={REASON_CODES.map(value => ({ value, label: t(`sales.refund.reasons.${value}`) }))}
      />
      {reasonCode === 'other' && <FormTextField form={form} name="otherReason" label={t('sales.refund.otherReason')} />}
      <FormChoice
        form={form}
        name="stockOutcome"
        label={t('sales.refund.stockOutcome')}
        options={STOCK_OUTCOMES.map(value => ({ value, label: t(`sales.refund.stockOutcomes.${value}`) }))}
      />
      <FormChoice
        form={form}
        name="method"
        label={t('sales.refund.method')}
        hint={method === 'cash' ? undefined : t('sales.refund.cardHint')}
        options={methods.map(value => ({
          value,
          label: t(value === 'original' ? 'sales.refund.originalMethods' : `common.paymentMethods.${value}`),
        }))}
      />
    </Card>
  );
}
