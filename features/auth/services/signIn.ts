import { type ApiClient, createApiClient, readData } from '@/shared/api/client';
import type { Schemas } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { addBearerToken, type Login } from '@/shared/session/Session';
import { requireValue } from '@/shared/utils/errors';

import { findDevice, findDeviceSecret, saveDevice } from '../repositories/deviceRepository';
import { saveMember } from '../repositories/memberRepository';
import { exchangeRecoveryToken } from './recoveryToken';

/** A user who has entered a correct code. Nothing about them is stored on this install yet. */
export interface VerifiedUser {
  account: Schemas['AccountResponse'];
  tokens: Pick<Login, 'sessionToken' | 'refreshToken'>;
  /** Acts as this user. */
  api: ApiClient;
}

/** Returns the normalized address or number that the code was sent to. */
export async function requestSignInCode({ platform }: ServiceContext, contact: string): Promise<string> {
  return (await readData(createApiClient(platform).POST('/auth/request', { body: { contact } }))).contact;
}

export async function verifySignInCode(context: ServiceContext, body: Schemas['VerifyRequest']): Promise<VerifiedUser> {
  const { platform } = context;
  const response = await readData(createApiClient(platform).POST('/auth/verify', { body }));
  const tokens = { sessionToken: response.session_token, refreshToken: response.refresh_token };
  const api = createApiClient(platform, {
    authorizeRequest: (request, sendRequest) => sendRequest(addBearerToken(request, tokens)),
  });
  // The user's membership can be among the rows that a restored server lacks.
  await exchangeRecoveryToken(context, api);
  return { account: await readData(api.GET('/account')), tokens, api };
}

/** Stores the login of `user` without making it the active one. Deleting their PIN is what resets a forgotten one. */
export async function enrollUser(context: ServiceContext, user: VerifiedUser): Promise<void> {
  const { session } = context;
  const { user_id: userId, contact, membership } = user.account;
  await bindToDevice(context, user);
  const previousLogin = session.findLogin(userId);
  await session.deletePin(userId);
  await session.saveLogin({ userId, contact, memberId: membership?.member.id ?? null, ...user.tokens });
  if (previousLogin) revokeLogin(context, previousLogin);
  context.events.emit('syncRequested');
}

export async function signIn(context: ServiceContext, user: VerifiedUser): Promise<void> {
  await enrollUser(context, user);
  await context.session.setActiveUser(user.account.user_id);
}

/** Works offline, and leaves the outbox alone. */
export async function signOut(context: ServiceContext): Promise<void> {
  const login = requireValue(context.session.findLogin(), 'the active login');
  await context.session.removeLogin(login.userId);
  revokeLogin(context, login);
}

/** Best effort: the only copy of the tokens has just been deleted. */
function revokeLogin({ platform }: ServiceContext, { refreshToken }: Login): void {
  createApiClient(platform)
    .POST('/auth/sign-out', { body: { refresh_token: refreshToken } })
    .catch(() => undefined);
}

/** A registered device admits only members of its branch, which the server checks here. */
async function bindToDevice(context: ServiceContext, { api, account }: VerifiedUser): Promise<void> {
  const { database, platform } = context;
  const device = findDevice(database);
  if (!device) return;
  const body = { device_id: device.id, secret: findDeviceSecret(platform, device.id) };
  saveDevice(database, await readData(api.POST('/devices/bind', { body })));
  saveMember(database, requireValue(account.membership, 'the membership').member);
  await exchangeRecoveryToken(context, api);
}
