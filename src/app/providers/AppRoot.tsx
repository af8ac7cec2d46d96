import {useStore} from 'zustand';

import {PreferencesContext} from '@/entities/preferences/model/preferencesStore';
import {SessionStoreContext} from '@/entities/session/model/sessionStore';
import {ConnectionContext} from '@/shared/api/connectionStore';
import {ClockContext} from '@/shared/time/clock';
import {ToastContext} from '@/shared/toast/toastStore';

import {SignInNavigator} from '../navigation/SignInNavigator';
import type {AppRuntime} from '../runtime/appRuntime';
import type {RuntimeHost} from '../runtime/runtimeHost';
import {useRuntime} from '../runtime/useRuntime';
import {LaunchScreen} from '../screens/LaunchScreen';
import {CourierRoot} from './CourierRoot';
import {PresentationProvider} from './PresentationProvider';

export function AppRoot({runtimeHost}: {runtimeHost: RuntimeHost}) {
  const runtime = useRuntime(runtimeHost.getAppRuntime);
  return runtime ? <LoadedApp runtimeHost={runtimeHost} runtime={runtime} /> : <LaunchScreen />;
}

function LoadedApp({runtimeHost, runtime}: {runtimeHost: RuntimeHost; runtime: AppRuntime}) {
  const preferences = useStore(runtime.preferencesStore);
  const session = useStore(runtime.sessionStore, state => state.session);

  return (
    <PresentationProvider i18n={runtime.i18n} preferences={preferences}>
      <ClockContext value={runtime.clock}>
        <ToastContext value={runtime.toastStore}>
          <ConnectionContext value={runtime.connectionStore}>
            <PreferencesContext value={runtime.preferencesStore}>
              <SessionStoreContext value={runtime.sessionStore}>
                {session ? (
                  <CourierRoot key={session.token} runtimeHost={runtimeHost} appRuntime={runtime} session={session} />
                ) : (
                  <SignInNavigator />
                )}
              </SessionStoreContext>
            </PreferencesContext>
          </ConnectionContext>
        </ToastContext>
      </ClockContext>
    </PresentationProvider>
  );
}
