import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLocalDate } from '../../domain/dates';
import type { DatePickerProps } from '../types';
import { parseDatePickerRange } from './datePickerRange';

/**
 * Opens the system dialog, which has no title. The library's own component is
 * not used, because it reopens the dialog whenever a handler changes.
 */
export function AndroidDatePicker(props: DatePickerProps): null {
  const { t } = useTranslation();

  const buildDialogOptions = useEffectEvent(() => ({
    ...parseDatePickerRange(props),
    positiveButton: { label: t('common.done') },
    negativeButton: { label: t('common.cancel') },
  }));

  const reportResult = useEffectEvent((date: Date | null) =>
    date ? props.onConfirm(formatLocalDate(date)) : props.onCancel(),
  );

  useEffect(() => {
    let isOpen = true;

    function handleClose(date: Date | null): void {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    }

    DateTimePickerAndroid.open({
      ...buildDialogOptions(),
      mode: 'date',
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError: error => {
        console.error('DateTimePickerAndroid.open failed', error);
        handleClose(null);
      },
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss('date');
      }
    };
  }, []);

  return null;
}
