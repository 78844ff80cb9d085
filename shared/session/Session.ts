import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiClient, createApiClient, readData, type SendRequest } from '../api/client';
import { ApiError, hasErrorCode } from '../api/errors';
import type { PlatformServices } from '../platform/PlatformServices';

const STORAGE_KEY = 'session';

/** The tokens of one user who has signed in on this install. */
export interface Login {
  userId: string;
  contact: string;
  /** Null until the user belongs to a store. */
  memberId: string | null;
  sessionToken: string;
  refreshToken: string;
}

export interface SessionState {
  logins: Login[];
  activeUserId: string | null;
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
    return new Session(platform, json ? (JSON.parse(json) as SessionState) : { logins: [], activeUserId: null });
  }

  findLogin(userId = this.store.getState().activeUserId): Login | undefined {
    return this.store.getState().logins.find(login => login.userId === userId);
  }

  saveLogin(login: Login): Promise<void> {
    return this.updateState({ logins: [...this.listOtherLogins(login.userId), login] });
  }

  removeLogin(userId: string): Promise<void> {
    const { activeUserId } = this.store.getState();
    return this.updateState({
      logins: this.listOtherLogins(userId),
      activeUserId: activeUserId === userId ? null : activeUserId,
    });
  }

  setActiveUser(activeUserId: string | null): Promise<void> {
    return this.updateState({ activeUserId });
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
    return this.platform.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(this.store.getState()));
  }
}

export function addBearerToken(request: Request, { sessionToken }: Pick<Login, 'sessionToken'>): Request {
  request.headers.set('Authorization', `Bearer ${sessionToken}`);
  return request;
}
