import { getBranch, getStore } from '@/features/stores/repositories/storeRepository';
import type { Database } from '@/shared/database/database';
import type { Seller } from '@/shared/database/schema/invoicing';
import { RuleError } from '@/shared/utils/errors';

export function getCurrentSeller(database: Database): Seller {
  const { legalNameAr, legalNameEn, vatNumber, crNumber } = getStore(database);
  if (crNumber === null) throw new RuleError('onboarding.serverErrors.cr_number_required', 'The store has no crNumber');
  const { name, street, buildingNumber, district, city, postalCode } = getBranch(database);
  return {
    nameAr: legalNameAr,
    nameEn: legalNameEn,
    vatNumber,
    crNumber,
    branchName: name,
    street,
    buildingNumber,
    district,
    city,
    postalCode,
  };
}
