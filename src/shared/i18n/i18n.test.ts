import {createI18n, selectSupportedLanguage} from './i18n';
import {ar} from './locales/ar';
import {en} from './locales/en';

/** Leaves out `count`, which an Arabic plural form can spell as a word. */
function listPlaceholders(translation, path = '') {
  if (typeof translation === 'string') {
    return (translation.match(/{{(?!count)\w+}}/g) ?? []).map(placeholder => `${path} ${placeholder}`);
  }
  return Object.entries(translation).flatMap(([key, value]) => listPlaceholders(value, `${path}.${key}`));
}

it.each([
  [0, 'لا طلبات'],
  [1, 'طلب واحد'],
  [2, 'طلبان'],
  [3, '3 طلبات'],
  [11, '11 طلباً'],
  [100, '100 طلب'],
])('selects the Arabic plural form for %d orders', (count, expectedText) => {
  expect(createI18n('ar').t('common.orderCount', {count})).toBe(expectedText);
});

it('has the same placeholders in Arabic as in English', () => {
  expect(listPlaceholders(ar).sort()).toEqual(listPlaceholders(en).sort());
});

it.each([
  [['ar', 'en'], 'ar'],
  [['ku', 'ar'], 'ar'],
  [['fa'], 'en'],
  [[], 'en'],
])("maps the phone's languages %j to %s", (languageCodes, expectedLanguage) => {
  expect(selectSupportedLanguage(languageCodes)).toBe(expectedLanguage);
});
