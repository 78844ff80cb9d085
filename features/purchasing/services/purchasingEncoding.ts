import type { Schemas } from '@/shared/api/types';
import { decodeInstant, decodeOptionalInstant, encodeInstant } from '@/shared/utils/dates';
import { requireValue } from '@/shared/utils/errors';
import { decodeMoney, encodeMoney } from '@/shared/utils/money';
import { decodeQuantity, encodeQuantity } from '@/shared/utils/quantity';

import type { Purchase, PurchaseDetails, PurchaseLine } from '../repositories/purchaseRepository';
import type { Supplier } from '../repositories/supplierRepository';

export function encodeSupplier(supplier: Supplier): Schemas['SupplierData'] {
  return {
    id: supplier.id,
    name: supplier.name,
    phone: supplier.phone || null,
    notes: supplier.notes || null,
    is_deleted: supplier.isDeleted,
    updated_at: encodeInstant(supplier.updatedAt),
  };
}

export function decodeSupplier(supplier: Schemas['SupplierResponse']): Supplier {
  return {
    id: supplier.id,
    name: supplier.name,
    phone: supplier.phone ?? '',
    notes: supplier.notes ?? '',
    isDeleted: supplier.is_deleted,
    hasPurchases: supplier.has_purchases,
    updatedAt: decodeInstant(supplier.updated_at),
  };
}

export function encodeDetails(details: PurchaseDetails): Schemas['PurchaseDetails'] {
  return {
    supplier_id: details.supplierId,
    invoice_number: details.invoiceNumber,
    vat_mode: details.vatMode,
    original_received_at: mapNullable(details.originalReceivedAt, encodeInstant),
  };
}

export function encodeLine(line: PurchaseLine): Schemas['PurchaseLineData'] {
  return {
    id: line.id,
    product_id: line.productId,
    quantity: encodeQuantity(line.quantity),
    carton_count: line.cartonCount,
    price: mapNullable(line.price, encodeMoney),
    previous_average_cost: mapNullable(line.previousAverageCost, encodeMoney),
    previous_selling_price: mapNullable(line.previousSellingPrice, encodeMoney),
  };
}

export function encodeReceivedPurchase(purchase: Purchase): Schemas['ReceivedPurchaseData'] {
  return {
    ...encodeDetails(purchase),
    id: purchase.id,
    received_at: encodeInstant(requireValue(purchase.receivedAt, `receivedAt of purchase ${purchase.id}`)),
    lines: purchase.lines.map(encodeLine),
  };
}

export function decodePurchase(purchase: Schemas['PurchaseResponse']): Purchase {
  return {
    id: purchase.id,
    supplierId: purchase.supplier_id,
    status: purchase.status,
    invoiceNumber: purchase.invoice_number,
    vatMode: purchase.vat_mode,
    originalReceivedAt: decodeOptionalInstant(purchase.original_received_at),
    lastEditedAt: decodeInstant(purchase.last_edited_at),
    receivedAt: decodeOptionalInstant(purchase.received_at),
    reversedAt: decodeOptionalInstant(purchase.reversed_at),
    lines: purchase.lines.map(decodeLine),
  };
}

function decodeLine(line: Schemas['PurchaseLineData']): PurchaseLine {
  return {
    id: line.id,
    productId: line.product_id,
    quantity: decodeQuantity(line.quantity),
    cartonCount: line.carton_count,
    price: mapNullable(line.price, decodeMoney),
    previousAverageCost: mapNullable(line.previous_average_cost, decodeMoney),
    previousSellingPrice: mapNullable(line.previous_selling_price, decodeMoney),
  };
}

function mapNullable<Input, Output>(value: Input | null, convertValue: (value: Input) => Output): Output | null {
  return value === null ? null : convertValue(value);
}
