import dayjs from 'dayjs';

import type {LogEntry} from '../device/types';
import styles from './ActivityLog.module.css';
import {Card} from './controls';

export function ActivityLog({entries}: {entries: LogEntry[]}) {
  return (
    <Card title="Log" caption="Opened links, notifications and system settings, newest first.">
      <ol className={styles.log}>
        {entries.length === 0 && <li className={styles.placeholder}>Nothing yet</li>}
        {entries.toReversed().map(entry => (
          <li key={entry.id} className={styles.entry}>
            <time>{dayjs(entry.timestampMs).format('HH:mm:ss')}</time>
            <strong>{entry.kind}</strong>
            <bdi>{entry.text}</bdi>
          </li>
        ))}
      </ol>
    </Card>
  );
}
