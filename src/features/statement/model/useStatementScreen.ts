import {useCallback, useMemo} from 'react';

import {useStatement} from '@/entities/statement/model/useStatement';
import {useScreenRefresh} from '@/shared/lib/useScreenRefresh';

import {buildRows, groupByDay} from './statementRows';
import {usePeriodSelection} from './usePeriodSelection';

export function useStatementScreen() {
  const selection = usePeriodSelection();
  const {period} = selection;
  const {statement, totals, error, refetch} = useStatement(period);
  const pullToRefresh = useScreenRefresh(useCallback(() => refetch({cancelRefetch: false}), [refetch]));
  const days = useMemo(() => (statement ? groupByDay(statement, period) : []), [statement, period]);
  const rows = useMemo(() => buildRows(days), [days]);

  return {selection, totals, days, rows, error, pullToRefresh};
}
