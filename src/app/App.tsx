import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {ServicesContext, type Services} from '@/shared/services/services';

import {AppRoot} from './providers/AppRoot';
import {RecoveryBoundary} from './providers/RecoveryBoundary';
import {StartupFailureScreen} from './screens/FailureScreen';

export function App({services}: {services: Services}) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="light-content" />
          <RecoveryBoundary Fallback={StartupFailureScreen}>
            <AppRoot />
          </RecoveryBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
