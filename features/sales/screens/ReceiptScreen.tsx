import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/shared/components/AppButton';
import { Screen } from '@/shared/components/Screen';
import type { ScreenProps } from '@/shared/navigation/routes';

import { DeliveryLine, RejectionCard } from '../components/DeliveryStatus';
import { PrintActions } from '../components/PrintActions';
import { ReceiptCard } from '../components/ReceiptCard';
import { ReceiptHeader } from '../components/ReceiptHeader';
import { RefundActions } from '../components/RefundActions';
import { usePrinterSettings } from '../hooks/usePrinterSettings';
import { useReceipt, useReceiptPrintout } from '../hooks/useReceipt';

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>): ReactNode {
  const { saleId, isReprint = false } = route.params;
  const { t } = useTranslation();
  const receipt = useReceipt(saleId);
  const printout = useReceiptPrintout(saleId);
  const { isAutoPrintEnabled } = usePrinterSettings();
  const isInvoice = receipt.sale.type === 'invoice';
  const refundActions = isInvoice && <RefundActions saleId={saleId} />;
  const nextAction = isInvoice ? (
    <AppButton label={t('sales.receipt.newSale')} onPress={() => navigation.popToTop()} />
  ) : (
    <AppButton label={t('common.done')} onPress={() => navigation.goBack()} />
  );
  const footer = (
    <>
      <DeliveryLine state={receipt.deliveryState} />
      <PrintActions printout={printout} shouldPrintOnMount={isAutoPrintEnabled && !isReprint} />
      {!isReprint && nextAction}
    </>
  );
  return (
    <Screen
      title={receipt.sale.invoiceNumber}
      header={isReprint ? undefined : <ReceiptHeader receipt={receipt} />}
      headerColor={isReprint ? 'surface' : 'primary'}
      footer={footer}
    >
      {receipt.deliveryState === 'rejected' && <RejectionCard receipt={receipt} />}
      {isReprint && refundActions}
      <ReceiptCard printout={printout} />
      {!isReprint && refundActions}
    </Screen>
  );
}
