import assert from 'node:assert';
import {randomInt, randomUUID} from 'node:crypto';
import type {NewOrder} from '../../src/features/orders/admin-schemas.js';
import {JADRIYA_ZONE_ID, KARRADA_ZONE_ID} from './zones.js';

const SMALLEST_BANKNOTE_IQD = 250;
const SERVICE_CHARGE_IQD = 1_500;
const PREPAID_PERCENTAGE = 3;

export const STORES = [
  createStore('Dijla Grill', '+9647700000101', 33.3085, 44.4313, KARRADA_ZONE_ID),
  createStore('Nakhla Bakery', '+9647700000102', 33.2978, 44.4282, KARRADA_ZONE_ID),
  createStore('Samoon House', '+9647700000103', 33.2912, 44.4046, JADRIYA_ZONE_ID),
  createStore('Rafidain Pharmacy', '+9647700000104', 33.3141, 44.4228, KARRADA_ZONE_ID),
  createStore('Kahi & Geymar', '+9647700000105', 33.2874, 44.3995, JADRIYA_ZONE_ID),
  createStore('Shanasheel Sweets', '+9647700000106', 33.3032, 44.4391, KARRADA_ZONE_ID),
];

const CUSTOMERS = [
  createCustomer('Zahraa Kareem', '+9647800000202', 'Jadriya, District 913, Street 14, House 7', 33.2921, 44.4092),
  createCustomer('Mustafa Adel', '+9647800000203', 'Karrada, District 905, Street 22, House 31', 33.3004, 44.4446),
  createCustomer('Maryam Saad', '+9647800000204', 'Karrada, District 903, Building 12, Floor 3', 33.3176, 44.4335),
  createCustomer('Yousif Nabil', '+9647800000205', 'Jadriya, District 915, Street 8, House 19', 33.2803, 44.3921),
  createCustomer('Huda Faris', '+9647800000206', 'Arasat, District 929, Street 5, House 42', 33.2915, 44.4372),
];

export function createRandomOrder(transportMode: NewOrder['transportMode']): NewOrder {
  const payStoreAmount = pickAmountIqd(6_000, 30_000);
  const fee = pickAmountIqd(2_250, 4_500);
  const isPrepaid = randomInt(100) < PREPAID_PERCENTAGE;
  return {
    id: randomUUID(),
    ...pickRandom(STORES),
    ...pickRandom(CUSTOMERS),
    payStoreAmount,
    collectCustomerAmount: isPrepaid ? 0 : payStoreAmount + fee + SERVICE_CHARGE_IQD,
    currency: 'IQD',
    fee,
    transportMode,
  };
}

export function pickRandom<Item>(items: Item[]): Item {
  const item = items[randomInt(items.length)];
  assert(item !== undefined);
  return item;
}

function pickAmountIqd(min: number, max: number): number {
  return randomInt(min / SMALLEST_BANKNOTE_IQD, max / SMALLEST_BANKNOTE_IQD + 1) * SMALLEST_BANKNOTE_IQD;
}

function createStore(storeName: string, storePhone: string, storeLat: number, storeLng: number, zoneId: string) {
  return {storeName, storePhone, storeLat, storeLng, zoneId};
}

function createCustomer(name: string, phone: string, address: string, lat: number, lng: number) {
  return {customerName: name, customerPhone: phone, customerAddress: address, customerLat: lat, customerLng: lng};
}
