import {useMemo, useState} from 'react';

import {containsInstant, getPeriod, type Period, type PeriodUnit} from '@/entities/statement/model/period';
import {useToday} from '@/entities/statement/model/useStatement';

export interface PeriodSelection {
  period: Period;
  isCurrent: boolean;
  selectUnit: (unit: PeriodUnit) => void;
  selectDay: (instant: number) => void;
  selectPrevious: () => void;
  selectNext: () => void;
}

export function usePeriodSelection(): PeriodSelection {
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('day');
  // Null follows the current day past midnight.
  const [selectedInstant, setSelectedInstant] = useState<number | null>(null);
  const period = useMemo(() => getPeriod(unit, selectedInstant ?? today), [unit, selectedInstant, today]);

  function selectPeriod(nextPeriod: Period): void {
    setUnit(nextPeriod.unit);
    setSelectedInstant(containsInstant(nextPeriod, today) ? null : nextPeriod.start);
  }

  return {
    period,
    isCurrent: containsInstant(period, today),
    selectUnit: setUnit,
    selectDay: instant => selectPeriod(getPeriod('day', instant)),
    selectPrevious: () => selectPeriod(getPeriod(unit, period.start - 1)),
    selectNext: () => selectPeriod(getPeriod(unit, period.end)),
  };
}
