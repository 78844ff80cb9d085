import type { Schemas } from '@/shared/api/types';
import { decodeMoney, encodeMoney } from '@/shared/utils/money';
import { decodeQuantity, encodeQuantity } from '@/shared/utils/quantity';

import type { NewSale, NewSaleLine } from '../repositories/saleRepository';

export function encodeSale(sale: Omit<NewSale, 'sequenceNumber'>): Omit<Schemas['SaleData'], 'xml'> {
  return {
    id: sale.id,
    shift_id: sale.shiftId,
    invoice_number: sale.invoiceNumber,
    discount: encodeMoney(sale.discount),
    lines: sale.lines.map(encodeSaleLine),
    payments: sale.payments.map(payment => ({
      method: payment.method,
      amount: encodeMoney(payment.amount),
      tendered: payment.tendered === null ? null : encodeMoney(payment.tendered),
      card_reference: payment.cardReference,
    })),
  };
}

export function encodeSaleLine(line: NewSaleLine): Schemas['SaleLineData'] {
  return {
    product_id: line.productId,
    name_ar: line.nameAr,
    name_en: line.nameEn,
    sell_mode: line.sellMode,
    quantity: encodeQuantity(line.quantity),
    unit_price: encodeMoney(line.unitPrice),
    discount: encodeMoney(line.discount),
    total: encodeMoney(line.total),
  };
}

export function decodeSaleLine(line: Schemas['SaleLineData']): NewSaleLine {
  return {
    productId: line.product_id,
    nameAr: line.name_ar,
    nameEn: line.name_en,
    sellMode: line.sell_mode,
    quantity: decodeQuantity(line.quantity),
    unitPrice: decodeMoney(line.unit_price),
    discount: decodeMoney(line.discount),
    total: decodeMoney(line.total),
  };
}
