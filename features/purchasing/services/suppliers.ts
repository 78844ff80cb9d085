import { z } from 'zod';

import { getEditTime } from '@/features/catalog/services/editTime';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { type Database, runTransaction } from '@/shared/database/database';
import { type Actor, appendRecord } from '@/shared/database/outbox';
import { RuleError } from '@/shared/utils/errors';
import { createDigitsField, longTextField, nameField } from '@/shared/utils/fields';

import { listPurchases } from '../repositories/purchaseRepository';
import { getSupplier, type Supplier, upsertSupplier } from '../repositories/supplierRepository';
import { encodeSupplier } from './purchasingEncoding';

export const supplierSchema = z.object({
  name: nameField,
  phone: createDigitsField(/^(\+?\d[\d-]{5,18}\d)?$/, 'purchasing.suppliers.invalidPhone'),
  notes: longTextField,
});

export type SupplierFields = z.output<typeof supplierSchema>;

/** Updates the supplier `supplierId`, or creates one. */
export function saveSupplier(
  context: ServiceContext,
  actor: Actor,
  fields: SupplierFields,
  supplierId?: string
): Supplier {
  const previous = supplierId
    ? getSupplier(context.database, supplierId)
    : { id: context.platform.crypto.generateId(), hasPurchases: false, updatedAt: 0 };
  return writeSupplier(context, actor, { ...previous, ...fields, isDeleted: false });
}

export function deleteSupplier(context: ServiceContext, actor: Actor, supplierId: string): void {
  checkSupplierDeletable(context.database, supplierId);
  writeSupplier(context, actor, { ...getSupplier(context.database, supplierId), isDeleted: true });
}

export function checkSupplierDeletable(database: Database, supplierId: string): void {
  if (getSupplier(database, supplierId).hasPurchases || listPurchases(database, 1, supplierId).length > 0)
    throw new RuleError('purchasing.suppliers.hasPurchases', `Supplier id=${supplierId} has purchases`);
}

function writeSupplier(context: ServiceContext, actor: Actor, edited: Supplier): Supplier {
  const supplier = { ...edited, updatedAt: getEditTime(context, edited.updatedAt) };
  runTransaction(context.database, () => {
    upsertSupplier(context.database, supplier);
    appendRecord(context, actor, 'supplier', encodeSupplier(supplier));
  });
  return supplier;
}
