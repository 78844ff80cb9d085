import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryStatus } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import type { ScreenProps } from '@/shared/navigation/routes';

import { RefundForm } from '../components/RefundForm';
import { useOrphanedSale } from '../hooks/useOtherDevices';
import { refundOrphanedSale } from '../services/retiredDevices';

/** Returns items of a sale whose device has been retired. */
export function OrphanedRefundScreen({ route }: ScreenProps<'OrphanedRefund'>): ReactNode {
  const { t } = useTranslation();
  const query = useOrphanedSale(route.params.reference);
  if (query.data) return <RefundForm initialSale={query.data} isVoid={false} submitRefund={refundOrphanedSale} />;
  return (
    <Screen title={t('sales.refund.returnItems')}>
      <QueryStatus query={query} />
    </Screen>
  );
}
