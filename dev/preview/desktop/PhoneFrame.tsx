import dayjs from 'dayjs';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Signal from 'lucide-react-native/icons/signal';
import {useEffect, useState, type ReactNode} from 'react';

import styles from './PhoneFrame.module.css';

const CLOCK_INTERVAL_MS = 1_000;

export function PhoneFrame({children}: {children: ReactNode}) {
  return (
    <div className={styles.frame}>
      {children}
      <div className={styles.statusBar} aria-hidden>
        <Clock />
        <Signal size={18} />
        <BatteryMedium size={22} />
      </div>
      <div className={styles.homeIndicator} />
    </div>
  );
}

function Clock() {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return <time>{dayjs(nowMs).format('h:mm')}</time>;
}
