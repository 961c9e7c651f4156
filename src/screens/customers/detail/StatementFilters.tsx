import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { OptionSheet } from '../../../components/OptionSheet';
import type { DateRange } from '../../../domain/dateRange';
import { getYearState } from '../../../domain/fiscalYears';
import type { Customer } from '../../../domain/types';
import { useCompany } from '../../../hooks/useCompany';
import { useFormatter } from '../../../hooks/useFormatter';
import { useListStatementYearsQuery } from '../../../store/api/transactions';
import { useIsCompact } from '../../../theme/useIsCompact';
import { ContactSheet } from './ContactSheet';
import { DateRangeSheet } from './DateRangeSheet';

export interface StatementFilter {
  year: number;
  range: DateRange | null;
}

interface StatementFiltersProps {
  customer: Customer;
  filter: StatementFilter;
  onChange(filter: StatementFilter): void;
}

export function StatementFilters({
  customer,
  filter: { year, range },
  onChange,
}: StatementFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { openYear } = useCompany();
  const isCompact = useIsCompact();
  const { formatDayAndMonth } = useFormatter();
  const { data: years = [] } = useListStatementYearsQuery(customer.id);
  const [openSheet, setOpenSheet] = useState<
    'year' | 'range' | 'contact' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  const yearState = getYearState(year, openYear);
  const hasDetails = [
    customer.phone,
    customer.email,
    customer.taxNumber,
    customer.note,
  ].some(Boolean);

  return (
    <>
      <View style={styles.chips}>
        <Chip
          label={String(year)}
          accessibilityLabel={t('customerList.openYear', { year })}
          icon={yearState === 'open' ? undefined : Lock}
          trailingIcon={ChevronDown}
          onPress={() => setOpenSheet('year')}
        />
        <Chip
          label={
            range
              ? `${formatDayAndMonth(range.fromDate)} – ${formatDayAndMonth(range.toDate)}`
              : t('dateRange.all')
          }
          icon={isCompact ? undefined : CalendarDays}
          trailingIcon={ChevronDown}
          isHighlighted={range !== null}
          onPress={() => setOpenSheet('range')}
        />
        {hasDetails && (
          <Chip
            label={t('customerDetail.details')}
            icon={isCompact ? undefined : IdCard}
            onPress={() => setOpenSheet('contact')}
          />
        )}
      </View>
      {yearState !== 'open' && (
        <Notice
          tone="neutral"
          icon={Lock}
          message={t(`customerDetail.${yearState}Year`, { year, openYear })}
        />
      )}
      {openSheet === 'year' && (
        <OptionSheet
          title={t('customerDetail.yearTitle')}
          options={years.map(option => ({
            value: option.year,
            label: String(option.year),
            description: t(`customerDetail.yearState.${option.state}`),
            icon: option.state === 'open' ? LockOpen : Lock,
          }))}
          value={year}
          onChange={newYear => onChange({ year: newYear, range: null })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'range' && (
        <DateRangeSheet
          year={year}
          range={range}
          onChange={newRange => onChange({ year, range: newRange })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'contact' && (
        <ContactSheet customer={customer} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
