import {randomInt, randomUUID} from 'node:crypto';

import axios from 'axios';

import {HOUR_MS, MINUTE_MS} from '@/shared/time/units';

import {ZONE_POLYGON, type OrderFields, type SampleData} from './sampleData';

export const ADMIN_API_KEY = 'wardiya-e2e-admin-key-0123456789abcdef';

const SHIFT_DURATION_MS = 8 * HOUR_MS;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export interface CourierAccount {
  id: string;
  phone: string;
  zoneIds: string[];
}

/** Epoch milliseconds. */
export interface ShiftPlan {
  start?: number;
  end?: number;
}

export type BackOffice = ReturnType<typeof createBackOffice>;

/** The platform's side of a test: the back-office API, and what the server's fake gateways have recorded. */
export function createBackOffice(apiUrl: string, sampleData: SampleData) {
  const client = axios.create({baseURL: apiUrl, proxy: false, headers: {Authorization: `Bearer ${ADMIN_API_KEY}`}});

  async function getResource(url: string, params?: object) {
    return (await client.get(url, {params})).data;
  }

  async function createResource(url: string, fields: object): Promise<string> {
    const id = randomUUID();
    await client.post(url, {id, ...fields});
    return id;
  }

  return {
    createZone: (name: string) => createResource('/admin/zones', {name, polygon: ZONE_POLYGON}),

    async registerCourier(zoneIds: string[]): Promise<CourierAccount> {
      const phone = `+96477${randomInt(10_000_000, 100_000_000)}`;
      const id = await createResource('/admin/couriers', {
        fullName: sampleData.courierName,
        phone,
        vehicle: 'motorbike',
      });
      return {id, phone, zoneIds};
    },

    suspendCourier: ({id}: CourierAccount) => client.patch(`/admin/couriers/${id}`, {status: 'suspended'}),

    /** By default, the shift can start now. */
    scheduleShift({id, zoneIds}: CourierAccount, plan: ShiftPlan = {}) {
      const {start = getQuarterHourStart(), end = start + SHIFT_DURATION_MS} = plan;
      const times = {plannedStart: new Date(start), plannedEnd: new Date(end)};
      return createResource('/admin/shifts', {courierId: id, zoneIds, ...times});
    },

    async getShiftState({id}: CourierAccount): Promise<string> {
      const {items} = await getResource('/admin/shifts', {courierId: id});
      return items[0].state;
    },

    createOrder: ({zoneIds: [zoneId]}: Pick<CourierAccount, 'zoneIds'>, fields?: OrderFields) =>
      createResource('/admin/orders', {...sampleData.order, zoneId, ...fields}),

    getOrder: (orderId: string) => getResource(`/admin/orders/${orderId}`),

    cancelOrder: (orderId: string) => client.post(`/admin/orders/${orderId}/cancel`),

    recordSettlement: ({id}: CourierAccount, amount: number) =>
      createResource(`/admin/couriers/${id}/ledger-entries`, {
        kind: 'settlement',
        amount,
        currency: sampleData.order.currency,
        note: sampleData.settlementNote,
      }),

    async listAlerts({id}: CourierAccount) {
      const {items} = await getResource('/admin/emergencies');
      return items.filter((alert: {courierId: string}) => alert.courierId === id);
    },

    acknowledgeAlert: (alertId: string) => client.post(`/admin/emergencies/${alertId}/acknowledge`),

    async listManagementMessages({id}: CourierAccount) {
      const {messages} = await getResource('/dev/management-messages');
      return messages.filter((message: {data: {courierId: string}}) => message.data.courierId === id);
    },

    async getSignInCode(phone: string): Promise<string> {
      const {messages} = await getResource('/dev/sms', {phone});
      return messages[0].text.match(/\d{6}/)[0];
    },
  };
}

export function getQuarterHourStart(): number {
  return Math.floor(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
}
