import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { FieldRow } from '../../../components/FieldRow';
import {
  changeRangeEnd,
  getMonthRange,
  getYearRange,
  type DateRange,
} from '../../../domain/dateRange';
import { getYearOfDate } from '../../../domain/dates';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme/metrics';
import { DateField } from '../../shared/DateField';

interface DateRangeSheetProps {
  year: number;
  range: DateRange | null;
  onChange(range: DateRange | null): void;
  onClose(): void;
}

export function DateRangeSheet({
  year,
  range,
  onChange,
  onClose,
}: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [draftRange, setDraftRange] = useState(range ?? getYearRange(year));
  const presets = [
    { label: t('dateRange.all'), presetRange: null },
    { label: t('dateRange.thisMonth'), presetRange: getMonthRange(today, 0) },
    { label: t('dateRange.lastMonth'), presetRange: getMonthRange(today, -1) },
  ].filter(
    ({ presetRange }) =>
      presetRange === null || getYearOfDate(presetRange.fromDate) === year,
  );

  function applyRange(newRange: DateRange | null): void {
    onChange(newRange);
    onClose();
  }

  return (
    <BottomSheet title={t('dateRange.title')} onClose={onClose}>
      <View style={styles.presets}>
        {presets.map(({ label, presetRange }) => (
          <Chip
            key={label}
            label={label}
            isHighlighted={
              presetRange?.fromDate === range?.fromDate &&
              presetRange?.toDate === range?.toDate
            }
            onPress={() => applyRange(presetRange)}
          />
        ))}
      </View>
      <FieldRow>
        <DateField
          label={t('dateRange.from')}
          year={year}
          value={draftRange.fromDate}
          onChange={date =>
            setDraftRange(changeRangeEnd(draftRange, 'fromDate', date))
          }
        />
        <DateField
          label={t('dateRange.to')}
          year={year}
          value={draftRange.toDate}
          onChange={date =>
            setDraftRange(changeRangeEnd(draftRange, 'toDate', date))
          }
        />
      </FieldRow>
      <Button
        label={t('dateRange.apply')}
        onPress={() => applyRange(draftRange)}
        style={styles.applyButton}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  applyButton: { marginTop: SPACING.sm },
});
