import type {Position} from '@/shared/api/generated';
import type {PermissionStatus} from '@/shared/services/permissions';
import type {CameraResult} from '@/shared/services/photos';
import type {Unsubscribe} from '@/shared/services/subscription';

/** The phone's condition. It survives a page reload. */
export interface DeviceSettings {
  isOffline: boolean;
  /** `null` simulates a lost GPS signal. */
  position: Position | null;
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  notificationsPermission: PermissionStatus;
  cameraResult: CameraResult['status'];
  isWazeInstalled: boolean;
  isGoogleMapsInstalled: boolean;
  isBatteryOptimized: boolean;
  hasMapTiles: boolean;
  /** Every write to the token storage, the key-value storage and the photo files fails. */
  isStorageFailing: boolean;
}

export interface LogEntry {
  id: number;
  kind: 'link' | 'notification' | 'settings';
  /** The URL, the notification as "title: body", or the name of the system settings page. */
  text: string;
  timestampMs: number;
}

/** What has happened on the phone since the page loaded. */
export interface DeviceActivity {
  /** The signed-in courier's number in E.164 format. */
  courierPhone: string | null;
  /** The text in the SMS banner. */
  smsText: string | null;
  /** Oldest first. */
  log: LogEntry[];
}

/** The interface through which the dev controls and Playwright drive the preview. */
export interface SimulatedDevice {
  getSettings: () => DeviceSettings;
  updateSettings: (changes: Partial<DeviceSettings>) => void;
  onSettingsChange: (listener: () => void) => Unsubscribe;
  getActivity: () => DeviceActivity;
  onActivityChange: (listener: () => void) => Unsubscribe;
}

declare global {
  interface Window {
    /** Defined in the window that renders the app: the page at phone width, the iframe in a wide window. */
    simulatedDevice: SimulatedDevice;
  }
}
