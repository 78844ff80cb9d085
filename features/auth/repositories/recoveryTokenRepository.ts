import { eq } from 'drizzle-orm';

import type { Database } from '@/shared/database/database';
import { recoveryTokens } from '@/shared/database/schema/sync';

export function findRecoveryToken(
  database: Database,
  deviceId: string
): typeof recoveryTokens.$inferSelect | undefined {
  return database.select().from(recoveryTokens).where(eq(recoveryTokens.deviceId, deviceId)).get();
}

export function saveRecoveryToken(database: Database, deviceId: string, token: string): void {
  database
    .insert(recoveryTokens)
    .values({ deviceId, token })
    .onConflictDoUpdate({ target: recoveryTokens.deviceId, set: { token } })
    .run();
}

export function setRecoveryTokenStale(database: Database, isStale: boolean): void {
  database.update(recoveryTokens).set({ isStale }).run();
}
