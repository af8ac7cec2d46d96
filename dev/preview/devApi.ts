import axios from 'axios';

import type {Position} from '@/shared/api/generated';

import {DEV_CONFIG} from '../fakes/services';

export const API_URL = import.meta.env.PREVIEW_API_URL ?? DEV_CONFIG.apiUrl;

export type BackOfficeAction = 'create-order' | 'cancel-order' | 'schedule-shift' | 'acknowledge-alert';
export type Destination = 'store' | 'customer';

// Only the dev server has these routes, so they are not in server/openapi.json.
const client = axios.create({baseURL: `${API_URL}/dev`});

export async function fetchLatestSmsText(phone: string): Promise<string | null> {
  const {data} = await client.get<{messages: {text: string}[]}>('/sms', {params: {phone}});
  return data.messages[0]?.text ?? null;
}

export async function runBackOfficeAction(phone: string, action: BackOfficeAction): Promise<void> {
  await client.post(`/couriers/${encodeURIComponent(phone)}/${action}`);
}

export async function fetchDestinations(phone: string): Promise<Record<Destination, Position>> {
  const {data} = await client.get<Record<Destination, Position>>(`/couriers/${encodeURIComponent(phone)}/destinations`);
  return data;
}
