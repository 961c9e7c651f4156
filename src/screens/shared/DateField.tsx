import Calendar from 'lucide-react-native/icons/calendar';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../components/Field';
import { SelectField } from '../../components/SelectField';
import { clampDateToYear } from '../../domain/dateRange';
import { getFirstDateOfYear, getLastDateOfYear } from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

interface DateFieldProps extends FieldProps {
  /** yyyy-MM-dd, or an empty string while no date is chosen. */
  value: string;
  /** The only year that the picker offers. */
  year: number;
  onChange(date: string): void;
  /** `focus` opens the picker, so that a form can direct the user to a missing date. */
  ref?: Ref<{ focus(): void }>;
}

export function DateField({
  value,
  year,
  onChange,
  ref,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => setIsPickerOpen(true) }), []);
  return (
    <>
      <SelectField
        {...fieldProps}
        icon={Calendar}
        value={value === '' ? null : formatDate(value)}
        placeholder={t('common.selectDate')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={fieldProps.label}
          value={clampDateToYear(value || today, year)}
          minimumDate={getFirstDateOfYear(year)}
          maximumDate={getLastDateOfYear(year)}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
