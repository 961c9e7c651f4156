import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { renderDatePicker } from '../../../test/native/renderDatePicker';
import { setTimeZone } from '../../../test/setTimeZone';
import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function getDialogOptions(): AndroidNativeProps | undefined {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

function confirmDialog(date: Date): void {
  getDialogOptions()?.onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );
}

beforeEach(() => jest.clearAllMocks());

test('opens the dialog with local dates', () => {
  setTimeZone('America/Los_Angeles');

  renderDatePicker(AndroidDatePicker);

  expect(getDialogOptions()).toMatchObject({
    value: new Date(2026, 2, 15),
    minimumDate: new Date(2026, 0, 1),
    maximumDate: new Date(2026, 11, 31),
  });
});

test('clamps a value after maximumDate', () => {
  renderDatePicker(AndroidDatePicker, { value: '2027-01-10' });

  expect(getDialogOptions()?.value).toEqual(new Date(2026, 11, 31));
});

test("labels the buttons with the app's translations", () => {
  renderDatePicker(AndroidDatePicker);

  expect(getDialogOptions()).toMatchObject({
    positiveButton: { label: 'Done' },
    negativeButton: { label: 'Cancel' },
  });
});

test.each(['Asia/Tokyo', 'America/Los_Angeles'])(
  'confirms the local calendar day in %s',
  timeZone => {
    setTimeZone(timeZone);
    const { onConfirm } = renderDatePicker(AndroidDatePicker);

    confirmDialog(new Date(2026, 0, 1));

    expect(onConfirm).toHaveBeenCalledWith('2026-01-01');
  },
);

test('cancels when the dialog is dismissed', () => {
  const { onCancel } = renderDatePicker(AndroidDatePicker);

  getDialogOptions()?.onDismiss?.();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog when a handler changes', () => {
  const { replaceOnConfirm } = renderDatePicker(AndroidDatePicker);

  replaceOnConfirm(jest.fn());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('calls the latest onConfirm', () => {
  const latestOnConfirm = jest.fn();
  renderDatePicker(AndroidDatePicker).replaceOnConfirm(latestOnConfirm);

  confirmDialog(new Date(2026, 5, 1));

  expect(latestOnConfirm).toHaveBeenCalledWith('2026-06-01');
});

test('dismisses an open dialog on unmount', () => {
  renderDatePicker(AndroidDatePicker).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

test('calls no handler after unmount', () => {
  const { onCancel, unmount } = renderDatePicker(AndroidDatePicker);
  unmount();

  getDialogOptions()?.onDismiss?.();

  expect(onCancel).not.toHaveBeenCalled();
});
