import { eq, sql } from 'drizzle-orm';

import type { Schemas } from '@/shared/api/types';
import type { Database } from '@/shared/database/database';
import { prepareQuery } from '@/shared/database/prepareQuery';
import { members } from '@/shared/database/schema/stores';
import { upsertRow } from '@/shared/database/upsertRow';

export type Member = typeof members.$inferSelect;

const getMemberQuery = prepareQuery(database =>
  database
    .select()
    .from(members)
    .where(eq(members.id, sql.placeholder('memberId')))
);

export function findMember(database: Database, memberId: string | null | undefined): Member | undefined {
  return memberId ? getMemberQuery(database).get({ memberId }) : undefined;
}

export function listMembers(database: Database): Member[] {
  return database.select().from(members).orderBy(members.name).all();
}

export function saveMember(database: Database, { branch_ids, ...member }: Schemas['MemberResponse']): void {
  upsertRow(database, members, { ...member, branchIds: branch_ids });
}
