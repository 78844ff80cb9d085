import type { ActiveDevice } from '@/dev/standIns/offlineDevice';
import type { Product } from '@/features/catalog/repositories/productRepository';
import type { Purchase, PurchaseDetails } from '@/features/purchasing/repositories/purchaseRepository';
import type { Supplier } from '@/features/purchasing/repositories/supplierRepository';
import { createDraft, type LineInput } from '@/features/purchasing/services/drafts';
import { receivePurchase } from '@/features/purchasing/services/receiving';
import { saveSupplier } from '@/features/purchasing/services/suppliers';

export function addSupplier(device: ActiveDevice, name = 'Abu Fahd'): Supplier {
  return saveSupplier(device, device.actor, { name, phone: '', notes: '' });
}

/** 10 kg or units at 2.00, unless overridden. */
export function buildLine(product: Product, overrides: Partial<LineInput> = {}): LineInput {
  return { productId: product.id, quantity: 10_000, cartonCount: null, price: 2_00, ...overrides };
}

export function addDraft(device: ActiveDevice, savedLines: LineInput[], details?: Partial<PurchaseDetails>): Purchase {
  return createDraft(device, device.actor, { details, savedLines });
}

export function buyProduct(
  device: ActiveDevice,
  product: Product,
  overrides?: Partial<LineInput>,
  details?: Partial<PurchaseDetails>
): Purchase {
  return receivePurchase(device, device.actor, addDraft(device, [buildLine(product, overrides)], details).id);
}
