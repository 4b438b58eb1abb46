import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import type { Option } from '@/src/components/ui';

const COMMON_MINUTES = [1, 2, 5, 10, 15, 20, 25, 30, 40, 45, 50, 60, 75, 90, 120, 180];

/** A copy of a curated lesson can have a duration that is not among the common ones. */
export function listMinuteOptions(currentMinutes: number): Option<number>[] {
  const minutes = sortBy(union(COMMON_MINUTES, [currentMinutes]));
  return minutes.map((value) => ({ value, label: `${value} min` }));
}
