import type {DeviceSettings, SimulatedDevice} from '../device/types';
import {Card, SelectField, SwitchField} from './controls';

const SWITCHES = [
  {name: 'isOffline', label: 'Offline'},
  {name: 'hasMapTiles', label: 'Map tiles load'},
  {name: 'isWazeInstalled', label: 'Waze installed'},
  {name: 'isGoogleMapsInstalled', label: 'Google Maps installed'},
  {name: 'isBatteryOptimized', label: 'Battery optimization'},
  {name: 'isStorageFailing', label: 'Storage writes fail'},
] as const;

interface SettingsCardProps {
  settings: DeviceSettings;
  onChange: SimulatedDevice['updateSettings'];
}

export function PhoneCard({settings, onChange}: SettingsCardProps) {
  return (
    <Card title="Phone" caption="Reload the page to relaunch the app.">
      {SWITCHES.map(({name, label}) => (
        <SwitchField key={name} label={label} value={settings[name]} onChange={value => onChange({[name]: value})} />
      ))}
    </Card>
  );
}

export function PermissionsCard({settings, onChange}: SettingsCardProps) {
  return (
    <Card title="Permissions and camera" caption="What the system returns when the app asks.">
      <SelectField
        label="Location"
        options={['granted', 'approximate', 'denied', 'blocked', 'unavailable']}
        value={settings.locationPermission}
        onChange={locationPermission => onChange({locationPermission})}
      />
      <SelectField
        label="Notifications"
        options={['granted', 'denied', 'blocked']}
        value={settings.notificationsPermission}
        onChange={notificationsPermission => onChange({notificationsPermission})}
      />
      <SelectField
        label="Camera"
        options={['granted', 'denied', 'blocked', 'unavailable']}
        value={settings.cameraPermission}
        onChange={cameraPermission => onChange({cameraPermission})}
      />
      <SelectField
        label="Next photo"
        options={['captured', 'cancelled', 'unavailable']}
        value={settings.cameraResult}
        onChange={cameraResult => onChange({cameraResult})}
      />
    </Card>
  );
}
