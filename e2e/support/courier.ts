import assert from 'node:assert';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import axios from 'axios';

import {getStepIndex, IN_PROGRESS_STATES, type InProgressState} from '@/entities/order/model/orderRules';
import {getCourierApi} from '@/shared/api/generated';

import type {BackOffice, ShiftPlan} from './backOffice';
import {STORE_POSITION, type OrderFields} from './sampleData';

const PROOF_PHOTO = new Blob([readFileSync(path.join(__dirname, 'proofPhoto.jpg'))], {type: 'image/jpeg'});

/** The states that a step button leads to, in delivery order. */
export const STEP_STATES = IN_PROGRESS_STATES.filter(state => state !== 'accepted');

export type Session = Awaited<ReturnType<typeof createSession>>;
export type Courier = Awaited<ReturnType<typeof createCourier>>;

/** Signs in through the API, which revokes the courier's previous session. */
export async function createSession(apiUrl: string, backOffice: BackOffice, phone: string) {
  const client = axios.create({baseURL: apiUrl, proxy: false});
  const api = getCourierApi(client);

  await api.requestCode({phone});
  const {token} = (await api.verifyCode({phone, code: await backOffice.getSignInCode(phone)})).data;
  client.defaults.headers.Authorization = `Bearer ${token}`;
  return {api, token, profile: (await api.getProfile()).data};
}

/** Registers a courier whose methods arrange a test's starting state through the API, without the app. */
export async function createCourier(apiUrl: string, backOffice: BackOffice, zoneIds: string[]) {
  const account = await backOffice.registerCourier(zoneIds);
  const session = await createSession(apiUrl, backOffice, account.phone);
  const {api} = session;

  async function startShift(plan?: ShiftPlan): Promise<void> {
    await api.startShift(await backOffice.scheduleShift(account, plan));
  }

  async function acceptOrder(orderId: string): Promise<void> {
    const {offers} = (await api.pollOffers()).data;
    const offer = offers.find(candidate => candidate.orderId === orderId);
    assert(offer, `Courier ${account.id} has no offer for order ${orderId}`);
    await api.acceptOffer(offer.id, {});
  }

  /** Returns the ID of a new order that the courier has accepted and advanced to `state`. */
  async function createCurrentOrder(state: InProgressState, fields?: OrderFields): Promise<string> {
    const orderId = await backOffice.createOrder(account, fields);
    await acceptOrder(orderId);
    for (const toState of STEP_STATES.slice(0, getStepIndex(state))) {
      await api.recordOrderStep(orderId, {toState, occurredAt: new Date().toISOString(), position: STORE_POSITION});
    }
    return orderId;
  }

  async function createDeliveredOrder(fields?: OrderFields): Promise<void> {
    const orderId = await createCurrentOrder('heading_to_customer', fields);
    await api.uploadProof(orderId, {photo: PROOF_PHOTO, occurredAt: new Date().toISOString()});
  }

  return {...account, ...session, startShift, acceptOrder, createCurrentOrder, createDeliveredOrder};
}
