import {createStore, useStore} from 'zustand';

import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {ReadableStore} from '@/shared/lib/readableStore';
import type {Unsubscribe} from '@/shared/services/subscription';
import {loadPersistedStore, type Persistence} from '@/shared/storage/persistedStore';

const TICK_INTERVAL_MS = 250;
const OFFSET_TOLERANCE_MS = 250;

/** The server's time in epoch milliseconds, whatever the phone's clock says. The state changes on every tick. */
export interface Clock extends ReadableStore<{now: number}> {
  getNow: () => number;
  getIsoNow: () => string;
  /** Sends the request, corrects the clock from the response's `serverTime`, and returns the response body. */
  syncWithResponse: <Body extends {serverTime: string}>(sendRequest: () => Promise<{data: Body}>) => Promise<Body>;
  startTicking: () => Unsubscribe;
}

export async function loadClock(persistence: Persistence): Promise<Clock> {
  const offsetStore = await loadPersistedStore(persistence, 'clock', {offsetMs: 0});
  const tickStore = createStore(() => ({now: getNow()}));

  function getNow(): number {
    return Date.now() + offsetStore.getState().offsetMs;
  }

  function emitTick(): void {
    tickStore.setState({now: getNow()});
  }

  function correctOffset(serverTime: string, roundTripMs: number): void {
    // The server read its clock at an unknown point of the round trip, so a slow response is a poor sample.
    const uncertaintyMs = roundTripMs / 2;
    const offsetMs = Math.round(Date.parse(serverTime) + uncertaintyMs - Date.now());
    if (Math.abs(offsetMs - offsetStore.getState().offsetMs) > uncertaintyMs + OFFSET_TOLERANCE_MS) {
      void offsetStore.updateState(() => ({offsetMs}));
    }
    emitTick();
  }

  return {
    ...tickStore,
    getNow,
    getIsoNow: () => new Date(getNow()).toISOString(),
    async syncWithResponse(sendRequest) {
      const sentAt = Date.now();
      const {data} = await sendRequest();
      correctOffset(data.serverTime, Date.now() - sentAt);
      return data;
    },
    startTicking() {
      const timer = setInterval(emitTick, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}

export const [ClockContext, useClock] = createRequiredContext<Clock>('ClockContext');

/** Derives a value from the current time. The component renders again only when that value changes. */
export function useClockValue<Value extends string | number | boolean>(selectValue: (now: number) => Value): Value {
  return useStore(useClock(), state => selectValue(state.now));
}
