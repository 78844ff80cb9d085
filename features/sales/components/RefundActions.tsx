import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { useStackNavigation } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { formatMoney } from '@/shared/utils/money';

import { useCreditNotes, useRefundableSale } from '../hooks/useRefunds';
import { canVoidSale } from '../services/refundableSale';
import { getReturnableQuantity } from '../services/refundAmounts';

/** The credit notes of an invoice, and the buttons that add one. */
export function RefundActions({ saleId }: { saleId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const sale = useRefundableSale(saleId);
  const creditNotes = useCreditNotes(saleId);
  return (
    <>
      {creditNotes.length > 0 && (
        <Card isList>
          {creditNotes.map(note => (
            <ListRow
              key={note.id}
              icon={note.isVoid ? 'cancel' : 'undo-variant'}
              title={t(note.isVoid ? 'sales.refundStates.voided' : 'sales.refundStates.returned')}
              description={note.invoiceNumber}
              value={formatMoney(-note.total)}
              valueColor="error"
              onPress={() => navigation.push('Receipt', { saleId: note.id, isReprint: true })}
            />
          ))}
        </Card>
      )}
      {sale.lines.some(line => getReturnableQuantity(line) > 0) && (
        <View style={layout.row}>
          <AppButton
            variant="tonal"
            icon="undo-variant"
            label={t('sales.refund.returnItems')}
            onPress={() => navigation.navigate('Refund', { saleId, isVoid: false })}
            style={layout.fill}
          />
          {canVoidSale(sale) && (
            <AppButton
              variant="danger"
              icon="cancel"
              label={t('sales.refund.voidSale')}
              onPress={() => navigation.navigate('Refund', { saleId, isVoid: true })}
              style={layout.fill}
            />
          )}
        </View>
      )}
    </>
  );
}
