import type { TrendRange } from '@tracker/core/trends/intake';
import { trendsFor, type Trends } from '@tracker/core/trends/trends';
import { useDeferredValue, useMemo, useState } from 'react';

import { useToday } from '@/stores/clock';
import { useRows } from '@/stores/records';

export function useTrendsScreen(): {
  range: TrendRange;
  setRange: (range: TrendRange) => void;
  trends: Trends;
} {
  const [range, setRange] = useState<TrendRange>(7);
  const today = useToday();
  // This tab stays mounted, and redrawing its charts must not hold up the ring when a meal is logged.
  const entries = useDeferredValue(useRows('mealEntry'));
  const targets = useRows('target');
  const foods = useDeferredValue(useRows('food'));
  const weights = useRows('weightEntry');
  const sessions = useRows('session');
  const commitments = useRows('commitment');
  const trends = useMemo(
    () => trendsFor(range, today, { entries, targets, foods, weights, sessions, commitments }),
    [range, today, entries, targets, foods, weights, sessions, commitments],
  );
  return { range, setRange, trends };
}
