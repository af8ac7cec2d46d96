import {createStore} from 'zustand';

import type {DeviceActivity, LogEntry} from './types';

export const activityStore = createStore<DeviceActivity>(() => ({courierPhone: null, smsText: null, log: []}));

export function appendLogEntry(kind: LogEntry['kind'], text: string): void {
  activityStore.setState(({log}) => ({log: [...log, {id: log.length, kind, text, timestampMs: Date.now()}]}));
}

export function dismissSms(): void {
  activityStore.setState({smsText: null});
}
