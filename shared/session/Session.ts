import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiClient, createApiClient, readData, type SendRequest } from '../api/client';
import { ApiError, hasErrorCode } from '../api/errors';
import type { PlatformServices } from '../platform/PlatformServices';
import { MINUTE_MS } from '../utils/dates';
import { deleteStoredPin, hasStoredPin, storePin } from './pins';

const STORAGE_KEY = 'session';
const RELOAD_TIME_KEY = 'unlockedReloadAt';
const RELOAD_TIMEOUT_MS = MINUTE_MS;

/** The tokens of one user who has signed in on this install. */
export interface Login {
  userId: string;
  contact: string;
  /** Null until the user belongs to a store. */
  memberId: string | null;
  sessionToken: string;
  refreshToken: string;
}

interface PersistedState {
  logins: Login[];
  activeUserId: string | null;
}

export interface SessionState extends PersistedState {
  /** The app starts locked. Locking keeps the tokens, so sync continues. */
  isLocked: boolean;
  userIdsWithPin: string[];
}

/** The users who have signed in on this install, and the API clients that act as them. */
export class Session {
  readonly store: StoreApi<SessionState>;
  private readonly refreshesByUserId = new Map<string, Promise<void>>();

  private constructor(
    private readonly platform: PlatformServices,
    initialState: SessionState
  ) {
    this.store = createStore(() => initialState);
  }

  static async load(platform: PlatformServices): Promise<Session> {
    const json = await platform.keyValueStorage.getItem(STORAGE_KEY);
    const state: PersistedState = json ? (JSON.parse(json) as PersistedState) : { logins: [], activeUserId: null };
    return new Session(platform, {
      ...state,
      isLocked: !(await consumeUnlockedReload(platform)),
      userIdsWithPin: state.logins.map(login => login.userId).filter(userId => hasStoredPin(platform, userId)),
    });
  }

  findLogin(userId = this.store.getState().activeUserId): Login | undefined {
    return this.store.getState().logins.find(login => login.userId === userId);
  }

  /** For sync, where any member's login will do because each record names its own actor. */
  findAnyLogin(): Login | undefined {
    return this.findLogin() ?? this.store.getState().logins[0];
  }

  saveLogin(login: Login): Promise<void> {
    return this.updateState({ logins: [...this.listOtherLogins(login.userId), login] });
  }

  /** Deletes the user's tokens and PIN. */
  async removeLogin(userId: string): Promise<void> {
    const { activeUserId } = this.store.getState();
    const change = {
      logins: this.listOtherLogins(userId),
      activeUserId: activeUserId === userId ? null : activeUserId,
    };
    await Promise.all([this.updateState(change), this.deletePin(userId)]);
  }

  /** Unlocks the app for a user who has just entered a sign-in code or their PIN. */
  setActiveUser(activeUserId: string): Promise<void> {
    return this.updateState({ activeUserId, isLocked: false });
  }

  lockApp(): Promise<void> {
    this.store.setState({ isLocked: true });
    return this.platform.keyValueStorage.removeItem(RELOAD_TIME_KEY);
  }

  /** Lets the next start skip the lock screen, if it comes within RELOAD_TIMEOUT_MS. */
  async allowUnlockedReload(): Promise<void> {
    const { keyValueStorage, clock } = this.platform;
    if (!this.store.getState().isLocked) await keyValueStorage.setItem(RELOAD_TIME_KEY, String(clock.getTime()));
  }

  savePin(userId: string, pin: string): void {
    storePin(this.platform, userId, pin);
    this.store.setState(state => ({ userIdsWithPin: [...new Set([...state.userIdsWithPin, userId])] }));
  }

  deletePin(userId: string): Promise<void> {
    this.store.setState(state => ({ userIdsWithPin: state.userIdsWithPin.filter(id => id !== userId) }));
    return deleteStoredPin(this.platform, userId);
  }

  /** Returns a client that acts as `userId`, or as whoever is active at the time of each request. */
  createApi({ userId, timeoutMs }: { userId?: string; timeoutMs?: number } = {}): ApiClient {
    return createApiClient(this.platform, {
      timeoutMs,
      authorizeRequest: (request, sendRequest) => this.sendAuthorizedRequest(request, sendRequest, userId),
    });
  }

  private async sendAuthorizedRequest(request: Request, sendRequest: SendRequest, userId?: string): Promise<Response> {
    const login = this.getLogin(userId);
    const response = await sendRequest(addBearerToken(request.clone(), login));
    if (response.status !== 401) return response;
    await this.refreshTokensOnce(login);
    return sendRequest(addBearerToken(request, this.getLogin(login.userId)));
  }

  /** Concurrent requests share one refresh, because using a token pair revokes the pairs issued before it. */
  private async refreshTokensOnce(expiredLogin: Login): Promise<void> {
    const { userId, sessionToken } = expiredLogin;
    if (!this.refreshesByUserId.has(userId) && this.getLogin(userId).sessionToken === sessionToken) {
      const refresh = this.refreshTokens(expiredLogin).finally(() => this.refreshesByUserId.delete(userId));
      this.refreshesByUserId.set(userId, refresh);
    }
    await this.refreshesByUserId.get(userId);
  }

  private async refreshTokens({ userId, refreshToken }: Login): Promise<void> {
    // The user can sign out, or sign in again, while the request is in flight.
    const isCurrent = () => this.findLogin(userId)?.refreshToken === refreshToken;
    try {
      const body = { refresh_token: refreshToken };
      const tokens = await readData(createApiClient(this.platform).POST('/auth/refresh', { body }));
      if (!isCurrent()) return;
      await this.saveLogin({
        ...this.getLogin(userId),
        sessionToken: tokens.session_token,
        refreshToken: tokens.refresh_token,
      });
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token') && isCurrent()) await this.removeLogin(userId);
      throw error;
    }
  }

  private getLogin(userId?: string): Login {
    const login = this.findLogin(userId);
    if (!login) throw new ApiError(401, 'invalid_token', `No login exists for userId=${userId ?? 'active'}`);
    return login;
  }

  private listOtherLogins(userId: string): Login[] {
    return this.store.getState().logins.filter(login => login.userId !== userId);
  }

  private updateState(change: Partial<SessionState>): Promise<void> {
    this.store.setState(change);
    const { logins, activeUserId } = this.store.getState();
    return this.platform.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify({ logins, activeUserId }));
  }
}

/** True from the first sign-in on, even after every user has signed out. */
export async function hasStoredSession({ keyValueStorage }: PlatformServices): Promise<boolean> {
  return (await keyValueStorage.getItem(STORAGE_KEY)) !== null;
}

async function consumeUnlockedReload({ keyValueStorage, clock }: PlatformServices): Promise<boolean> {
  const reloadTime = await keyValueStorage.getItem(RELOAD_TIME_KEY);
  if (reloadTime === null) return false;
  await keyValueStorage.removeItem(RELOAD_TIME_KEY);
  return Math.abs(clock.getTime() - Number(reloadTime)) < RELOAD_TIMEOUT_MS;
}

export function addBearerToken(request: Request, { sessionToken }: Pick<Login, 'sessionToken'>): Request {
  request.headers.set('Authorization', `Bearer ${sessionToken}`);
  return request;
}
