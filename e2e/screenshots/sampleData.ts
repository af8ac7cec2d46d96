import {ENGLISH_DATA, type SampleData} from '../support/sampleData';

const NINE_DIGIT_AMOUNTS = {payStoreAmount: 456_789_000, collectCustomerAmount: 987_654_000, fee: 123_456_000};

export const ARABIC_DATA: SampleData = {
  courierName: 'علي حسن',
  zoneNames: ['الكرادة', 'الجادرية'],
  secondStoreName: 'مخبز النخلة',
  settlementNote: 'مكتب الكرادة',
  order: {
    ...ENGLISH_DATA.order,
    storeName: 'مشويات دجلة',
    customerName: 'زهراء كريم',
    customerAddress: 'الجادرية، محلة 913، زقاق 14، دار 7',
  },
};

export const LONG_ENGLISH_DATA: SampleData = {
  courierName: 'Abdulrahman Mohammed Abdulkareem Al-Baghdadi',
  zoneNames: ['Karrada Dakhil and Abu Nuwas Riverside', 'الجادرية وجامعة بغداد', 'Arasat Al-Hindiya'],
  secondStoreName: 'مطعم ومشويات أبو نواس للمسكوف Dijla Grill فرع الكرادة رقم 12',
  settlementNote: 'Weekly settlement at مكتب الكرادة, receipt 2048-B, counted twice',
  order: {
    ...ENGLISH_DATA.order,
    ...NINE_DIGIT_AMOUNTS,
    storeName: 'Abu Nuwas Riverside Masgouf & Grill مشويات دجلة Branch No. 2',
    customerName: 'Zahraa Abdulkareem الموسوي Al-Baghdadi',
    customerAddress: 'Jadriya, District 913, Street 14, مجمع النخيل السكني, Tower B, Floor 12, Flat 48',
  },
};

export const LONG_ARABIC_DATA: SampleData = {
  courierName: 'عبدالرحمن محمد عبدالكريم البغدادي الموسوي',
  zoneNames: ['الكرادة داخل وكورنيش أبو نواس', 'Jadriya University District', 'عرصات الهندية'],
  secondStoreName: LONG_ENGLISH_DATA.order.storeName,
  settlementNote: 'تسوية أسبوعية في Karrada Office، وصل رقم 2048، بعد العدّ مرتين',
  order: {
    ...LONG_ENGLISH_DATA.order,
    storeName: LONG_ENGLISH_DATA.secondStoreName,
    customerName: 'زهراء عبدالكريم Al-Mousawi البغدادي',
    customerAddress: 'الجادرية، محلة 913، زقاق 14، مجمع Palm Residence السكني، البرج B، الطابق 12، شقة 48',
  },
};
