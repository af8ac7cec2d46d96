import {isolateLeftToRight} from './bidi';
import {createI18n} from './i18n';
import {createMoneyFormatter} from './moneyFormatter';

const {formatAmount, formatIncome, formatWithCurrency} = createMoneyFormatter(createI18n('en').t, {
  IQD: 0,
  USD: 2,
  JOD: 3,
});

it.each([
  [25_000, 'IQD', '25,000 IQD'],
  [999_999_999, 'IQD', '999,999,999 IQD'],
  [-0, 'IQD', '0 IQD'],
  [5, 'USD', '0.05 USD'],
  [123_450, 'USD', '1,234.50 USD'],
  [1_005, 'JOD', '1.005 JOD'],
])('formats %d minor units of %s as %s', (amount, currency, expectedText) => {
  expect(formatWithCurrency(amount, currency)).toBe(expectedText);
});

it.each([
  [-23_000, 'IQD', '−23,000'],
  [-5, 'USD', '−0.05'],
])('keeps the sign of %d %s on the left in either language', (amount, currency, expectedText) => {
  expect(formatAmount(amount, currency)).toBe(isolateLeftToRight(expectedText));
});

it("names the currency of an income only when it is not the platform's first", () => {
  expect(formatIncome(3_000, 'IQD')).toBe(isolateLeftToRight('+3,000'));
  expect(formatIncome(250, 'USD')).toBe(`${isolateLeftToRight('+2.50')} USD`);
});
