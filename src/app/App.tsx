import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {ServicesContext} from '@/shared/services/services';

import {AppRoot} from './providers/AppRoot';
import {RecoveryBoundary} from './providers/RecoveryBoundary';
import type {RuntimeHost} from './runtime/runtimeHost';
import {StartupFailureScreen} from './screens/FailureScreen';

export function App({runtimeHost}: {runtimeHost: RuntimeHost}) {
  return (
    <ServicesContext value={runtimeHost.services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="light-content" />
          <RecoveryBoundary Fallback={StartupFailureScreen}>
            <AppRoot runtimeHost={runtimeHost} />
          </RecoveryBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
