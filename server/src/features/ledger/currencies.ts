import type {Config} from '../../config.js';
import {ApiError} from '../../http/errors.js';

export function assertCurrencyIsConfigured(config: Config, currency: string): void {
  const currencies = Object.keys(config.CURRENCIES);
  if (!currencies.includes(currency)) {
    throw new ApiError('validation_failed', `body.currency: ${currency} is not one of ${currencies.join(', ')}`);
  }
}

/** Sorts in the order of CURRENCIES, followed by any currency that has been removed from it. */
export function sortByCurrency<Item extends {currency: string}>(config: Config, items: Item[]): Item[] {
  const currencies = [...Object.keys(config.CURRENCIES), ...items.map(item => item.currency)];
  return items.toSorted((first, second) => currencies.indexOf(first.currency) - currencies.indexOf(second.currency));
}
