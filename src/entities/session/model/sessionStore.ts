import {createStore} from 'zustand';

import type {ApiCredentials, CourierApi, SessionEndReason} from '@/shared/api/client';
import type {CodeRequest, NavigationApp, Profile, VerifyRequest} from '@/shared/api/generated';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {ReadableStore} from '@/shared/lib/readableStore';
import type {Services} from '@/shared/services/services';
import {CACHE_KEY_PREFIX, readDocument, removeCachedDocuments, writeDocument} from '@/shared/storage/documents';
import type {Persistence} from '@/shared/storage/persistedStore';

const PROFILE_KEY = `${CACHE_KEY_PREFIX}profile`;

export interface CourierSession {
  token: string;
  profile: Profile;
  /** Bound to this session, so that one courier's unsent work can never go out with another's token. */
  api: CourierApi;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  /** False when the courier signed in during this launch. */
  isRestored: boolean;
}

interface SessionState {
  session: CourierSession | null;
  /** Why the server ended the previous session; null after the courier's own sign-out. */
  endReason: SessionEndReason | null;
}

export interface SessionStore extends ReadableStore<SessionState> {
  requestCode: (request: CodeRequest) => Promise<void>;
  /** Consumes the code and returns the token for `startSession`. */
  verifyCode: (request: VerifyRequest) => Promise<string>;
  startSession: (token: string) => Promise<void>;
  refreshProfile: () => Promise<void>;
  setPreferredNav: (preferredNav: NavigationApp) => Promise<void>;
  signOut: () => Promise<void>;
}

interface Dependencies {
  services: Services;
  persistence: Persistence;
  createApi: (credentials?: ApiCredentials) => CourierApi;
}

export async function loadSessionStore({services, persistence, createApi}: Dependencies): Promise<SessionStore> {
  const {tokenStorage, clearImageCache} = services;
  const {storage, onWriteError} = persistence;
  const anonymousApi = createApi();
  const store = createStore<SessionState>(() => ({session: null, endReason: null}));
  let abortRequests: (() => void) | undefined;

  function publishSession(token: string, profile: Profile, {isRestored}: {isRestored: boolean}): void {
    const abortController = new AbortController();
    const {signal} = abortController;
    const api = createApi({token, signal, onSessionEnd: reason => void endSession(reason)});
    abortRequests = () => abortController.abort();
    store.setState({session: {token, profile, api, signal, isRestored}, endReason: null});
  }

  async function endSession(endReason: SessionEndReason | null): Promise<void> {
    abortRequests?.();
    store.setState({session: null, endReason});
    await Promise.all([tokenStorage.removeToken(), removeCachedDocuments(storage), clearImageCache()]).catch(
      onWriteError,
    );
  }

  async function replaceProfile(sendRequest: (api: CourierApi) => Promise<{data: Profile}>): Promise<void> {
    const {session} = store.getState();
    if (session) {
      const {data: profile} = await sendRequest(session.api);
      store.setState({session: {...session, profile}});
      await writeDocument(storage, PROFILE_KEY, profile).catch(onWriteError);
    }
  }

  // The profile is read first: an iOS keychain item survives a reinstall, and a token alone is not a session.
  const storedProfile = await readDocument<Profile>(storage, PROFILE_KEY);
  const storedToken = storedProfile && (await tokenStorage.readToken());
  if (storedToken) {
    publishSession(storedToken, storedProfile, {isRestored: true});
  }

  return {
    ...store,
    async requestCode(request) {
      await anonymousApi.requestCode(request);
    },
    async verifyCode(request) {
      const {data} = await anonymousApi.verifyCode(request);
      return data.token;
    },
    async startSession(token) {
      const {data: profile} = await createApi({token}).getProfile();
      // An interrupted sign-out can leave a profile behind, and this token must never be stored beside it.
      await removeCachedDocuments(storage);
      await tokenStorage.writeToken(token);
      await writeDocument(storage, PROFILE_KEY, profile);
      publishSession(token, profile, {isRestored: false});
    },
    refreshProfile: () => replaceProfile(api => api.getProfile()),
    setPreferredNav: preferredNav => replaceProfile(api => api.updateProfile({preferredNav})),
    async signOut() {
      await store.getState().session?.api.signOut();
      await endSession(null);
    },
  };
}

export const [SessionStoreContext, useSessionStore] = createRequiredContext<SessionStore>('SessionStoreContext');

/** Available on every screen after sign-in. */
export const [SessionContext, useSession] = createRequiredContext<CourierSession>('SessionContext');
