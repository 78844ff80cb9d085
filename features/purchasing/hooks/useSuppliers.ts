import { suppliers } from '@/shared/database/schema/purchasing';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { findSupplier, listSuppliers, type Supplier } from '../repositories/supplierRepository';

export function useSuppliers(): Supplier[] {
  return useLiveQuery([suppliers], listSuppliers);
}

export function useSupplier(supplierId: string | null | undefined): Supplier | undefined {
  return useLiveQuery([suppliers], findSupplier, supplierId);
}
