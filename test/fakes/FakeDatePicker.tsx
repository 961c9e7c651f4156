import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../src/services/types';

/**
 * A text input labelled with `title`. Submitting confirms the typed yyyy-MM-dd
 * date. A date outside the range cannot be selected, so it cancels the picker.
 */
export function FakeDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);
  const isInRange = date >= minimumDate && date <= maximumDate;
  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel={title}
      value={date}
      onChangeText={setDate}
      onSubmitEditing={() => (isInRange ? onConfirm(date) : onCancel())}
    />
  );
}
