import { eq } from 'drizzle-orm';

import type { Schemas } from '@/shared/api/types';
import type { Database } from '@/shared/database/database';
import { members } from '@/shared/database/schema/stores';
import { upsertRow } from '@/shared/database/upsertRow';

export type Member = typeof members.$inferSelect;

export function findMember(database: Database, memberId: string | null | undefined): Member | undefined {
  return memberId ? database.select().from(members).where(eq(members.id, memberId)).get() : undefined;
}

export function listMembers(database: Database): Member[] {
  return database.select().from(members).orderBy(members.name).all();
}

export function saveMember(database: Database, { branch_ids, ...member }: Schemas['MemberResponse']): void {
  upsertRow(database, members, { ...member, branchIds: branch_ids });
}
