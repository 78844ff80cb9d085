import { type ApiClient, createApiClient, readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { addBearerToken, type Login } from '@/shared/session/Session';
import { requireValue } from '@/shared/utils/errors';

import { findDevice, findDeviceSecret } from '../repositories/deviceRepository';
import { saveMember } from '../repositories/memberRepository';

/** Returns the normalized address or number that the code was sent to. */
export async function requestSignInCode({ platform }: ServiceContext, contact: string): Promise<string> {
  return (await readData(createApiClient(platform).POST('/auth/request', { body: { contact } }))).contact;
}

/** Exchanges a code for a login and stores it, without making it the active one. */
export async function verifySignInCode(context: ServiceContext, body: Schemas['VerifyRequest']): Promise<Login> {
  const response = await readData(createApiClient(context.platform).POST('/auth/verify', { body }));
  const tokens = { sessionToken: response.session_token, refreshToken: response.refresh_token };
  const api = createApiClient(context.platform, {
    authorizeRequest: (request, sendRequest) => sendRequest(addBearerToken(request, tokens)),
  });
  await bindToDevice(context, api);
  const { user_id, contact, membership } = await readData(api.GET('/account'));
  if (membership && findDevice(context.database)) saveMember(context.database, membership.member);
  const login = { userId: user_id, contact, memberId: membership?.member.id ?? null, ...tokens };
  await context.session.saveLogin(login);
  context.events.emit('syncRequested');
  return login;
}

export async function signIn(context: ServiceContext, body: Schemas['VerifyRequest']): Promise<void> {
  const login = await verifySignInCode(context, body);
  await context.session.setActiveUser(login.userId);
}

/** Works offline, and leaves the outbox alone. */
export async function signOut({ session, platform }: ServiceContext): Promise<void> {
  const login = requireValue(session.findLogin(), 'the active login');
  await session.removeLogin(login.userId);
  // Revocation is best effort: the only copy of the tokens has just been deleted.
  createApiClient(platform)
    .POST('/auth/sign-out', { body: { refresh_token: login.refreshToken } })
    .catch(() => undefined);
}

/** A registered device admits only members of its branch, which the server checks here. */
async function bindToDevice({ database, platform }: ServiceContext, api: ApiClient): Promise<void> {
  const device = findDevice(database);
  if (!device) return;
  const secret = requireValue(findDeviceSecret(platform, device.id), 'the device secret');
  await readData(api.POST('/devices/bind', { body: { device_id: device.id, secret } }));
}
