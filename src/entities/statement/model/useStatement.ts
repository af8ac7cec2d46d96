import {useQuery} from '@tanstack/react-query';

import {useSession} from '@/entities/session/model/sessionStore';
import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';
import {useClockValue} from '@/shared/time/clock';

import {listDisplayedTotals} from './balance';
import {getPeriod, type Period} from './period';

/** Returns the start of the current day, and renders again at midnight. */
export function useToday(): number {
  return useClockValue(now => getPeriod('day', now).start);
}

/**
 * `statement` is the latest one loaded, even while `error` is set.
 * Unless `isCached` is false, it can come from an earlier screen or launch.
 */
export function useStatement({start, end}: Period, {isCached = true} = {}) {
  const {api} = useSession();
  const {primaryCurrency} = useMoneyFormatter();
  const range = {from: new Date(start).toISOString(), to: new Date(end).toISOString()};
  const {
    data: statement,
    error,
    refetch,
  } = useQuery({
    queryKey: ['statement', range, {isCached}],
    queryFn: async () => (await api.getStatement(range)).data,
    ...(!isCached && {persister: undefined, gcTime: 0}),
  });

  return {statement, totals: statement && listDisplayedTotals(statement, primaryCurrency), error, refetch};
}
