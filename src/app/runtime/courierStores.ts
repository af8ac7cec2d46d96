import {loadEmergencyStore} from '@/entities/emergency/model/emergencyStore';
import {createLocationStore} from '@/entities/location/model/locationStore';
import {loadPingBuffer} from '@/entities/location/model/pingBuffer';
import {createOfferStore} from '@/entities/offer/model/offerStore';
import {loadOrderStore} from '@/entities/order/model/orderStore';
import {createPermissionStore} from '@/entities/permission/model/permissionStore';
import type {CourierSession} from '@/entities/session/model/sessionStore';
import {loadShiftStore} from '@/entities/shift/model/shiftStore';

import type {AppRuntime} from './appRuntime';
import {createQueryClient} from './queryClient';

export type CourierStores = Awaited<ReturnType<typeof loadCourierStores>>;

/** Adds the stores of one session to the app's own. It reads the phone's storage and sends no request. */
export async function loadCourierStores(appRuntime: AppRuntime, session: CourierSession) {
  const {services, clock, persistence, sessionStore} = appRuntime;
  const courierId = session.profile.courier.id;
  const dependencies = {api: session.api, clock, courierId, persistence, photoFiles: services.photoFiles};
  const [shiftStore, orderStore, emergencyStore, pingBuffer] = await Promise.all([
    loadShiftStore(dependencies),
    loadOrderStore(dependencies),
    loadEmergencyStore(dependencies),
    loadPingBuffer(dependencies),
  ]);

  return {
    ...appRuntime,
    session,
    /** Unlike `session.profile`, it includes later refreshes. */
    getProfile: () => (sessionStore.getState().session ?? session).profile,
    shiftStore,
    orderStore,
    emergencyStore,
    pingBuffer,
    offerStore: createOfferStore(clock),
    locationStore: createLocationStore(services.location, clock),
    permissionStore: createPermissionStore(services),
    queryClient: createQueryClient(appRuntime, courierId),
  };
}
