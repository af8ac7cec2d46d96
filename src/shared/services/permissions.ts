export type PermissionName = 'location' | 'camera' | 'notifications';

/**
 * - `denied`: a request can still show the system prompt.
 * - `blocked`: only the system settings can grant it.
 * - `approximate`: location is granted without precise accuracy.
 * - `unavailable`: the device lacks the feature or has it switched off.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'approximate' | 'unavailable';

export interface PermissionService {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens the system's location switch, or the closest page that the platform allows. */
  openLocationSettings(): Promise<void>;
}
