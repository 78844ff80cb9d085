import type { Schemas } from '@/shared/api/types';
import { encodeMoney } from '@/shared/utils/money';
import { encodeQuantity } from '@/shared/utils/quantity';

import type { NewSale } from '../repositories/saleRepository';

export function encodeSale(sale: Omit<NewSale, 'sequenceNumber'>, xml: string): Schemas['SaleData'] {
  return {
    id: sale.id,
    shift_id: sale.shiftId,
    invoice_number: sale.invoiceNumber,
    discount: encodeMoney(sale.discount),
    lines: sale.lines.map(line => ({
      product_id: line.productId,
      name_ar: line.nameAr,
      name_en: line.nameEn,
      sell_mode: line.sellMode,
      quantity: encodeQuantity(line.quantity),
      unit_price: encodeMoney(line.unitPrice),
      discount: encodeMoney(line.discount),
      total: encodeMoney(line.total),
    })),
    payments: sale.payments.map(payment => ({
      method: payment.method,
      amount: encodeMoney(payment.amount),
      tendered: payment.tendered === null ? null : encodeMoney(payment.tendered),
      card_reference: payment.cardReference,
    })),
    xml,
  };
}
