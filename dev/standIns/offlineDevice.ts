import { getDevice, saveDevice, saveDeviceSecret } from '@/features/auth/repositories/deviceRepository';
import { saveMember } from '@/features/auth/repositories/memberRepository';
import { openShift } from '@/features/shifts/services/openShift';
import { saveBranch, saveStore } from '@/features/stores/repositories/storeRepository';
import { createServiceContext, type ServiceContext } from '@/shared/context/ServiceContext';
import type { Actor } from '@/shared/database/outbox';
import type { PlatformServices } from '@/shared/platform/PlatformServices';
import type { Role } from '@/shared/session/roles';

import { createNodeServices } from './createNodeServices';
import { SAMPLE_SETUP, TEST_PIN } from './sampleStore';
import { installThrowawayCertificate } from './throwawayCertificate';

export const OPENING_CASH = 100_00;

/** A service context together with its active member. It can be passed to any service. */
export type ActiveDevice = ServiceContext & { actor: Actor };

interface OfflineDeviceOptions {
  role?: Role;
  hasOpenShift?: boolean;
  platform?: Partial<PlatformServices>;
}

/** A registered, onboarded and signed-in device that has never met a server. */
export async function createOfflineDevice({
  role = 'owner',
  hasOpenShift = true,
  platform,
}: OfflineDeviceOptions = {}): Promise<ActiveDevice> {
  const context = await createServiceContext(createNodeServices(platform));
  saveSampleRegistration(context);
  installThrowawayCertificate(context);
  const actor = await addOfflineMember(context, role);
  await context.session.setActiveUser(actor.actorId);
  if (hasOpenShift) openShift(context, actor, OPENING_CASH);
  return { ...context, actor };
}

/** Adds a member with TEST_PIN, and a login whose user id equals the member id. */
export async function addOfflineMember(
  { database, platform, session }: ServiceContext,
  role: Role,
  name: string = role
): Promise<Actor> {
  const id = platform.crypto.generateId();
  saveMember(database, { id, name, role, branch_ids: [getDevice(database).branchId], status: 'active' });
  await session.saveLogin({
    userId: id,
    memberId: id,
    contact: `${name}@example.com`,
    sessionToken: 'offline',
    refreshToken: 'offline',
  });
  session.savePin(id, TEST_PIN);
  return { actorId: id };
}

function saveSampleRegistration({ database, platform }: ServiceContext): void {
  const branchId = platform.crypto.generateId();
  const deviceId = platform.crypto.generateId();
  saveStore(database, {
    ...SAMPLE_SETUP.store,
    id: platform.crypto.generateId(),
    business_day_start_hour: 0,
    cashier_discount_limit_percent: 10,
    label_layouts: [],
    receipt_footer: '',
  });
  saveBranch(database, { ...SAMPLE_SETUP.branch, id: branchId, is_active: true });
  saveDeviceSecret(platform, deviceId, 'offline');
  saveDevice(database, {
    id: deviceId,
    branch_id: branchId,
    label: 'Till 1',
    invoice_prefix: 'TEST',
    egs_status: 'onboarded',
    certificate_expires_at: null,
    last_synced_at: null,
    retired_at: null,
  });
}
