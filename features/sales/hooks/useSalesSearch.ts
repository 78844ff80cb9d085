import { useMember } from '@/features/auth/hooks/useMember';
import { documents } from '@/shared/database/schema/invoicing';
import { issuers, sales } from '@/shared/database/schema/sales';
import { shifts } from '@/shared/database/schema/shifts';
import { members } from '@/shared/database/schema/stores';
import { outbox } from '@/shared/database/schema/sync';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { type SearchResult, searchSales } from '../services/searchSales';

export function useSalesSearch(text: string, limit: number): SearchResult {
  return useLiveQuery([sales, documents, outbox, shifts, members, issuers], searchSales, useMember().id, text, limit);
}
