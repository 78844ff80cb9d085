import type { ReactNode } from 'react';

import type { ScreenProps } from '@/shared/navigation/routes';

import { RefundForm } from '../components/RefundForm';
import { useRefundableSale } from '../hooks/useRefunds';
import { refundSale } from '../services/refundSale';

export function RefundScreen({ route }: ScreenProps<'Refund'>): ReactNode {
  const { saleId, isVoid } = route.params;
  return <RefundForm initialSale={useRefundableSale(saleId)} isVoid={isVoid} submitRefund={refundSale} />;
}
