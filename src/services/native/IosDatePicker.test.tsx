import { fireEvent, screen } from '@testing-library/react-native';
import { renderDatePicker } from '../../../test/native/renderDatePicker';
import { setTimeZone } from '../../../test/setTimeZone';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return (props: object) => <View testID="picker" {...props} />;
});

function selectDate(date: Date): void {
  fireEvent(screen.getByTestId('picker'), 'valueChange', {}, date);
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

test("uses the Gregorian calendar in the app's language", () => {
  renderDatePicker(IosDatePicker, { language: 'ar' });

  expect(screen.getByTestId('picker')).toHaveProp(
    'locale',
    'ar@calendar=gregorian;numbers=latn',
  );
});

test("follows the app's theme", () => {
  renderDatePicker(IosDatePicker);

  expect(screen.getByTestId('picker')).toHaveProp('themeVariant', 'dark');
});

test('confirms the selected local calendar day', () => {
  setTimeZone('Asia/Tokyo');
  const { onConfirm } = renderDatePicker(IosDatePicker);

  selectDate(new Date(2026, 0, 1));
  pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([['2026-01-01']]);
});

test('confirms minimumDate for an untouched value before it', () => {
  const { onConfirm } = renderDatePicker(IosDatePicker, {
    value: '2025-06-30',
  });

  pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith('2026-01-01');
});

test('cancels when the sheet is closed', () => {
  const { onCancel } = renderDatePicker(IosDatePicker);

  pressButton('Close');

  expect(onCancel).toHaveBeenCalledTimes(1);
});
