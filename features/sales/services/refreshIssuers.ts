import { readData } from '@/shared/api/client';
import type { ServiceContext } from '@/shared/context/ServiceContext';

import { type Issuer, replaceIssuers } from '../repositories/issuerRepository';

export async function refreshIssuers({ api, database }: ServiceContext): Promise<Issuer[]> {
  const response = await readData(api.GET('/sales/issuers'));
  const issuers = response.map(issuer => ({
    invoicePrefix: issuer.invoice_prefix,
    label: issuer.label,
    branchName: issuer.branch_name,
    publicKeys: issuer.public_keys,
    isRetired: issuer.is_retired,
  }));
  replaceIssuers(database, issuers);
  return issuers;
}
