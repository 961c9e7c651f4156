import { getYearOfDate } from './dates';
import type { ReadOnlyReason, YearState } from './types';

export function getYearState(year: number, openYear: number): YearState {
  if (year === openYear) {
    return 'open';
  }
  return year < openYear ? 'closed' : 'later';
}

const READ_ONLY_REASONS: Record<YearState, ReadOnlyReason | null> = {
  closed: 'closedYear',
  open: null,
  later: 'laterYear',
};

export function getReadOnlyReason(
  date: string,
  isCarryForward: boolean,
  openYear: number,
): ReadOnlyReason | null {
  return isCarryForward
    ? 'carryForward'
    : READ_ONLY_REASONS[getYearState(getYearOfDate(date), openYear)];
}
