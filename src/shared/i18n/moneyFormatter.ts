import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';

import {createRequiredContext} from '@/shared/lib/createRequiredContext';

import {isolateLeftToRight} from './bidi';

const MINUS_SIGN = '−';
const integerFormat = new Intl.NumberFormat('en-US');

/** Fraction digits by currency code. They come from the server, because `Intl` differs between platforms. */
type CurrencyFractionDigits = Record<string, number>;

/** Every `amount` is an integer in the currency's minor units. */
export function createMoneyFormatter(t: TFunction, currencyFractionDigits: CurrencyFractionDigits) {
  const [primaryCurrency = ''] = Object.keys(currencyFractionDigits);

  function formatMagnitude(amount: number, currency: string): string {
    const fractionDigits = currencyFractionDigits[currency] ?? 0;
    const divisor = 10 ** fractionDigits;
    const integerPart = integerFormat.format(Math.floor(Math.abs(amount) / divisor));
    const fractionPart = String(Math.abs(amount) % divisor).padStart(fractionDigits, '0');
    return fractionDigits > 0 ? `${integerPart}.${fractionPart}` : integerPart;
  }

  function formatAmount(amount: number, currency: string): string {
    const magnitude = formatMagnitude(amount, currency);
    return amount < 0 ? isolateLeftToRight(MINUS_SIGN + magnitude) : magnitude;
  }

  /** Adds a plus sign, and names the currency only if it is not the platform's first. */
  function formatIncome(amount: number, currency: string): string {
    const signedAmount = isolateLeftToRight(`+${formatMagnitude(amount, currency)}`);
    return currency === primaryCurrency ? signedAmount : `${signedAmount} ${getCurrencyLabel(currency)}`;
  }

  function getCurrencyLabel(currency: string): string {
    return currency === 'IQD' || currency === 'USD' ? t(`currencies.${currency}`) : currency;
  }

  function formatWithCurrency(amount: number, currency: string): string {
    return `${formatAmount(amount, currency)} ${getCurrencyLabel(currency)}`;
  }

  return {primaryCurrency, formatAmount, formatIncome, formatWithCurrency, getCurrencyLabel};
}

const [CurrencyContext, useCurrencyFractionDigits] = createRequiredContext<CurrencyFractionDigits>('CurrencyContext');

export {CurrencyContext};

export function useMoneyFormatter() {
  return createMoneyFormatter(useTranslation().t, useCurrencyFractionDigits());
}
