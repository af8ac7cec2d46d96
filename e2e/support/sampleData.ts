/** 1.2 km from the simulated phone's initial position. */
export const STORE_POSITION = {lat: 33.3085, lng: 44.4313};

export const ZONE_POLYGON = {
  type: 'Polygon',
  coordinates: [
    [
      [44.37, 33.265],
      [44.455, 33.265],
      [44.455, 33.325],
      [44.37, 33.325],
      [44.37, 33.265],
    ],
  ],
};

export const ENGLISH_DATA = {
  courierName: 'Ali Hassan',
  zoneNames: ['Karrada', 'Jadriya'],
  secondStoreName: 'Nakhla Bakery',
  settlementNote: 'Karrada office',
  order: {
    storeName: 'Dijla Grill',
    storePhone: '+9647700000101',
    storeLat: STORE_POSITION.lat,
    storeLng: STORE_POSITION.lng,
    customerName: 'Zahraa Kareem',
    customerPhone: '+9647800000202',
    customerAddress: 'Jadriya, District 913, Street 14, House 7',
    customerLat: 33.2921,
    customerLng: 44.4092,
    payStoreAmount: 20_000,
    collectCustomerAmount: 25_000,
    fee: 3_000,
    currency: 'IQD',
    transportMode: 'motorbike',
  },
};

export type SampleData = typeof ENGLISH_DATA;
export type OrderFields = Partial<SampleData['order']>;
