import {authRoutes} from './features/auth/routes.js';
import {courierRoutes} from './features/couriers/routes.js';
import {emergencyRoutes} from './features/emergencies/routes.js';
import {healthRoutes} from './features/health/routes.js';
import {ledgerRoutes} from './features/ledger/routes.js';
import {locationRoutes} from './features/locations/routes.js';
import {offerRoutes} from './features/offers/routes.js';
import {adminOrderRoutes} from './features/orders/admin-routes.js';
import {orderRoutes} from './features/orders/routes.js';
import {adminShiftRoutes} from './features/shifts/admin-routes.js';
import {shiftRoutes} from './features/shifts/routes.js';
import {zoneRoutes} from './features/zones/routes.js';

// Express tries routes in order, and most requests are polls for offers.
export const routes = [
  ...offerRoutes,
  ...locationRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...shiftRoutes,
  ...orderRoutes,
  ...emergencyRoutes,
  ...ledgerRoutes,
  ...courierRoutes,
  ...zoneRoutes,
  ...adminShiftRoutes,
  ...adminOrderRoutes,
];
