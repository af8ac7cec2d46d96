import {useSyncExternalStore} from 'react';

import {DEFAULT_SETTINGS} from '../device/settingsStore';
import type {SimulatedDevice} from '../device/types';
import logoUrl from '../favicon.svg';
import {ActivityLog} from './ActivityLog';
import {BackOfficeCard, PositionCard} from './CourierCards';
import styles from './DevControls.module.css';
import {PermissionsCard, PhoneCard} from './SettingsCards';

export function DevControls({device}: {device: SimulatedDevice}) {
  const settings = useSyncExternalStore(device.onSettingsChange, device.getSettings);
  const {courierPhone, log} = useSyncExternalStore(device.onActivityChange, device.getActivity);

  return (
    <>
      <header className={styles.header}>
        <img src={logoUrl} alt="" width={48} height={48} />
        <hgroup>
          <h1>Dev controls</h1>
          <p>{courierPhone ? `Signed in as ${courierPhone}` : 'Sign in with the test number 0770 000 0001'}</p>
        </hgroup>
        <button onClick={() => device.updateSettings(DEFAULT_SETTINGS)}>Reset controls</button>
      </header>
      <div className={styles.cards}>
        <BackOfficeCard courierPhone={courierPhone} />
        <PositionCard courierPhone={courierPhone} position={settings.position} onChange={device.updateSettings} />
        <PhoneCard settings={settings} onChange={device.updateSettings} />
        <PermissionsCard settings={settings} onChange={device.updateSettings} />
      </div>
      <ActivityLog entries={log} />
    </>
  );
}
