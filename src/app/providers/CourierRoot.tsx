import {QueryClientProvider} from '@tanstack/react-query';
import {useStore} from 'zustand';

import {EmergencyContext} from '@/entities/emergency/model/emergencyStore';
import {LocationContext} from '@/entities/location/model/locationStore';
import {OfferContext} from '@/entities/offer/model/offerStore';
import {OrderContext} from '@/entities/order/model/orderStore';
import {PermissionContext} from '@/entities/permission/model/permissionStore';
import {SessionContext, type CourierSession} from '@/entities/session/model/sessionStore';
import {isShiftRunning} from '@/entities/shift/model/shiftRules';
import {ShiftContext, useShiftStore} from '@/entities/shift/model/shiftStore';
import {CurrencyContext} from '@/shared/i18n/moneyFormatter';

import {OffShiftNavigator} from '../navigation/OffShiftNavigator';
import {ShiftNavigator} from '../navigation/ShiftNavigator';
import type {AppRuntime} from '../runtime/appRuntime';
import type {RuntimeHost} from '../runtime/runtimeHost';
import {useRuntime} from '../runtime/useRuntime';
import {FailureScreen} from '../screens/FailureScreen';
import {LaunchScreen} from '../screens/LaunchScreen';
import {RecoveryBoundary} from './RecoveryBoundary';

interface CourierRootProps {
  runtimeHost: RuntimeHost;
  appRuntime: AppRuntime;
  session: CourierSession;
}

export function CourierRoot({runtimeHost, appRuntime, session}: CourierRootProps) {
  const stores = useRuntime(() => runtimeHost.getCourierRuntime(appRuntime, session))?.stores;
  if (!stores) {
    return <LaunchScreen />;
  }

  return (
    <SessionContext value={session}>
      <CurrencyContext value={session.profile.currencyFractionDigits}>
        <QueryClientProvider client={stores.queryClient}>
          <ShiftContext value={stores.shiftStore}>
            <OfferContext value={stores.offerStore}>
              <OrderContext value={stores.orderStore}>
                <EmergencyContext value={stores.emergencyStore}>
                  <LocationContext value={stores.locationStore}>
                    <PermissionContext value={stores.permissionStore}>
                      <CourierScreens />
                    </PermissionContext>
                  </LocationContext>
                </EmergencyContext>
              </OrderContext>
            </OfferContext>
          </ShiftContext>
        </QueryClientProvider>
      </CurrencyContext>
    </SessionContext>
  );
}

function CourierScreens() {
  const isOnShift = useStore(useShiftStore(), state => isShiftRunning(state.shift));
  return (
    <RecoveryBoundary Fallback={FailureScreen}>
      {isOnShift ? <ShiftNavigator /> : <OffShiftNavigator />}
    </RecoveryBoundary>
  );
}
