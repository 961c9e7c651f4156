import { clamp } from 'date-fns/clamp';
import { parseLocalDate } from '../../domain/dates';
import type { DatePickerProps } from '../types';

interface DatePickerRange {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
}

/** Clamps `value`: confirming an untouched picker returns it, even when out of range. */
export function parseDatePickerRange(props: DatePickerProps): DatePickerRange {
  const minimumDate = parseLocalDate(props.minimumDate);
  const maximumDate = parseLocalDate(props.maximumDate);
  const value = clamp(parseLocalDate(props.value), {
    start: minimumDate,
    end: maximumDate,
  });
  return { value, minimumDate, maximumDate };
}
