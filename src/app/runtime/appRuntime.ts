import {loadPreferencesStore, resolveLanguage} from '@/entities/preferences/model/preferencesStore';
import {loadSessionStore} from '@/entities/session/model/sessionStore';
import {createCourierApi} from '@/shared/api/client';
import {createConnectionStore} from '@/shared/api/connectionStore';
import {createI18n} from '@/shared/i18n/i18n';
import {combineSubscriptions} from '@/shared/lib/combineSubscriptions';
import type {Services} from '@/shared/services/services';
import type {Unsubscribe} from '@/shared/services/subscription';
import type {Persistence} from '@/shared/storage/persistedStore';
import {loadClock} from '@/shared/time/clock';
import {createToastStore} from '@/shared/toast/toastStore';

export type AppRuntime = Awaited<ReturnType<typeof loadAppRuntime>>;

/** Loads the stores that exist with or without a signed-in courier. It reads the phone's storage and sends no request. */
export async function loadAppRuntime(services: Services) {
  const toastStore = createToastStore();
  const connectionStore = createConnectionStore();
  const persistence: Persistence = {
    storage: services.keyValueStorage,
    onWriteError: () => toastStore.showToast(i18n.t('errors.storageWrite')),
  };
  const [clock, preferencesStore, sessionStore] = await Promise.all([
    loadClock(persistence),
    loadPreferencesStore(persistence),
    loadSessionStore({
      services,
      persistence,
      createApi: credentials => createCourierApi(services, connectionStore, credentials),
    }),
  ]);
  const getLanguage = () => resolveLanguage(preferencesStore.getState(), services.deviceLocale);
  const i18n = createI18n(getLanguage());

  function applyLanguage(): void {
    if (i18n.language !== getLanguage()) {
      void i18n.changeLanguage(getLanguage());
    }
  }

  function applyNetworkStatus(isConnected: boolean): void {
    if (!isConnected) {
      connectionStore.setState({isOffline: true});
    }
  }

  function startRuntime(): Unsubscribe {
    return combineSubscriptions(
      clock.startTicking(),
      preferencesStore.subscribe(applyLanguage),
      services.appLifecycle.onForeground(applyLanguage),
      services.networkStatus.onChange(applyNetworkStatus),
    );
  }

  return {
    services,
    persistence,
    clock,
    i18n,
    toastStore,
    connectionStore,
    preferencesStore,
    sessionStore,
    startRuntime,
  };
}
