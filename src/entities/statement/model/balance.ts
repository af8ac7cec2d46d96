import type {Statement, StatementTotals} from '@/shared/api/generated';

export const BALANCE_TONES = {courierOwes: 'warning', platformOwes: 'positive', settled: 'neutral'} as const;

export function getBalanceStatus(balance: number): keyof typeof BALANCE_TONES {
  if (balance === 0) {
    return 'settled';
  }
  return balance > 0 ? 'courierOwes' : 'platformOwes';
}

/** A courier with no entries and no balance still sees totals: zeros in the platform's first currency. */
export function listDisplayedTotals({totals}: Statement, primaryCurrency: string): StatementTotals[] {
  const zeroTotals = {
    currency: primaryCurrency,
    deliveredCount: 0,
    feeTotal: 0,
    cashCollectedTotal: 0,
    storePaidTotal: 0,
    settlementTotal: 0,
    netOwed: 0,
    closingBalance: 0,
  };
  return totals.length > 0 ? totals : [zeroTotals];
}
