import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentCount } from '@/features/invoicing/hooks/useTaxAlert';
import { Card } from '@/shared/components/Card';
import { SummaryRow } from '@/shared/components/SummaryRow';

export function LocalDocumentCounts(): ReactNode {
  const { t } = useTranslation();
  const pendingCount = useDocumentCount('pending');
  const rejectedCount = useDocumentCount('rejected');
  return (
    <Card title={t('onboarding.status.thisDevice')}>
      <SummaryRow label={t('onboarding.categories.pending')} value={String(pendingCount)} />
      <SummaryRow
        label={t('onboarding.categories.rejected')}
        value={String(rejectedCount)}
        valueColor={rejectedCount > 0 ? 'error' : undefined}
      />
    </Card>
  );
}
