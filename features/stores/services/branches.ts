import { readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';

import { type Branch, saveBranch } from '../repositories/storeRepository';

export function encodeBranchDetails(branch: Branch): Schemas['BranchDetails'] {
  const { name, street, buildingNumber, district, city, postalCode } = branch;
  return { name, street, building_number: buildingNumber, district, city, postal_code: postalCode };
}

export async function createBranch({ api, database }: ServiceContext, body: Schemas['NewBranch']): Promise<void> {
  saveBranch(database, await readData(api.POST('/branches', { body })));
}

export async function updateBranch(
  { api, database }: ServiceContext,
  branchId: string,
  body: Schemas['BranchDetails']
): Promise<void> {
  const params = { path: { branch_id: branchId } };
  saveBranch(database, await readData(api.PUT('/branches/{branch_id}', { params, body })));
}

export async function setBranchActivation(
  { api, database }: ServiceContext,
  branchId: string,
  isActive: boolean
): Promise<void> {
  const options = { params: { path: { branch_id: branchId } }, body: { is_active: isActive } };
  saveBranch(database, await readData(api.PUT('/branches/{branch_id}/activation', options)));
}
