import type {NavigationApp, Position, Vehicle} from '@/shared/api/generated';
import type {ExternalLinks, PhonePlatform} from '@/shared/services/device';

const GOOGLE_ANDROID_MODES = {car: 'd', motorbike: 'l', bicycle: 'b'};

const APP_SCHEME_URLS: Record<PhonePlatform, Record<'waze' | 'google', string>> = {
  ios: {waze: 'waze://', google: 'comgooglemaps://'},
  android: {waze: 'waze://', google: 'google.navigation:q=0,0'},
};

interface Trip {
  destination: Position;
  vehicle: Vehicle;
}

export async function isNavigationAppInstalled(links: ExternalLinks, app: NavigationApp): Promise<boolean> {
  return app === 'apple' ? links.platform === 'ios' : links.canOpenUrl(APP_SCHEME_URLS[links.platform][app]);
}

/** Opens `app`, or the platform's default maps app if `app` is not installed. */
export async function openNavigationApp(links: ExternalLinks, app: NavigationApp, trip: Trip): Promise<void> {
  if (await isNavigationAppInstalled(links, app)) {
    return links.openUrl(buildAppUrl(links.platform, app, trip));
  }
  const coordinates = formatCoordinates(trip.destination);
  return links.openUrl(
    links.platform === 'ios' ? buildAppUrl('ios', 'apple', trip) : `geo:${coordinates}?q=${coordinates}`,
  );
}

function buildAppUrl(platform: PhonePlatform, app: NavigationApp, {destination, vehicle}: Trip): string {
  const coordinates = formatCoordinates(destination);
  const isBicycle = vehicle === 'bicycle';

  if (app === 'waze') {
    return `waze://?ll=${coordinates}&navigate=yes`;
  }
  if (app === 'apple') {
    return `https://maps.apple.com/?daddr=${coordinates}${isBicycle ? '' : '&dirflg=d'}`;
  }
  if (platform === 'android') {
    return `google.navigation:q=${coordinates}&mode=${GOOGLE_ANDROID_MODES[vehicle]}`;
  }
  const travelMode = isBicycle ? 'bicycling' : 'driving';
  return `https://www.google.com/maps/dir/?api=1&destination=${coordinates}&travelmode=${travelMode}&dir_action=navigate`;
}

function formatCoordinates({lat, lng}: Position): string {
  return `${lat},${lng}`;
}
