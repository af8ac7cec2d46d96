import {useState} from 'react';

import type {SimulatedDevice} from '../device/types';
import styles from './DesktopPreview.module.css';
import {DevControls} from './DevControls';
import {PhoneFrame} from './PhoneFrame';

export function DesktopPreview() {
  const [device, setDevice] = useState<SimulatedDevice>();

  return (
    <main className={styles.page}>
      <PhoneFrame>
        {/* The iframe loads this page at phone width, so the app's window dimensions and modals match the frame. */}
        <iframe
          title="Wardiya"
          src="?framed"
          onLoad={event => setDevice(event.currentTarget.contentWindow?.simulatedDevice)}
        />
      </PhoneFrame>
      <aside className={styles.sidebar}>{device && <DevControls device={device} />}</aside>
    </main>
  );
}
