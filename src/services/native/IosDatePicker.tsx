import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { formatLocalDate } from '../../domain/dates';
import { useTheme } from '../../theme/ThemeProvider';
import type { DatePickerProps } from '../types';
import { parseDatePickerRange } from './datePickerRange';

/** To open over another BottomSheet, render it among that sheet's children. */
export function IosDatePicker(props: DatePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { scheme, colors } = useTheme();
  const { value, minimumDate, maximumDate } = parseDatePickerRange(props);
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <BottomSheet title={props.title} onClose={props.onCancel}>
      <DateTimePicker
        mode="date"
        // The other displays ignore `locale` in part.
        display="spinner"
        locale={`${i18n.language}@calendar=gregorian;numbers=latn`}
        themeVariant={scheme}
        textColor={colors.text}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <Button
        label={t('common.done')}
        onPress={() => props.onConfirm(formatLocalDate(selectedDate))}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
