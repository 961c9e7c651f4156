import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Chip } from '../../../components/Chip';
import { TabHeader } from '../../../components/TabHeader';
import type { OwedDirection } from '../../../domain/owedAmount';
import type { Totals } from '../../../domain/types';
import { useCompany } from '../../../hooks/useCompany';
import { usePreference } from '../../../hooks/usePreference';
import { SPACING } from '../../../theme/metrics';
import { TotalsCard } from '../../shared/TotalsCard';
import { BackupDueNotice, YearEndedNotice } from './CustomerListNotices';
import { CustomerSearchBar } from './CustomerSearchBar';

interface CustomerListHeaderProps {
  totals: Totals | undefined;
  hasCustomers: boolean;
  direction: OwedDirection | null;
  onDirectionChange(direction: OwedDirection | null): void;
  onSearch(query: string): void;
}

function Header({
  totals,
  hasCustomers,
  direction,
  onDirectionChange,
  onSearch,
}: CustomerListHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, openYear } = useCompany();
  const [companyFontSize] = usePreference('companyFontSize');
  // The totals would push the search results behind the keyboard.
  const isSearching = useKeyboardState(
    keyboard => keyboard.isVisible && navigation.isFocused(),
  );

  return (
    <View style={styles.header}>
      <TabHeader title={name} titleSize={companyFontSize}>
        <Chip
          isHighlighted
          label={String(openYear)}
          accessibilityLabel={t('customerList.openYear', { year: openYear })}
          onPress={() => navigation.navigate('YearEnd')}
        />
      </TabHeader>
      {totals && !isSearching && (
        <>
          <TotalsCard
            totals={totals}
            direction={direction}
            onDirectionChange={hasCustomers ? onDirectionChange : undefined}
          />
          <YearEndedNotice />
          <BackupDueNotice />
        </>
      )}
      {hasCustomers && <CustomerSearchBar onSearch={onSearch} />}
      {hasCustomers && direction && (
        <View style={styles.filter}>
          <Chip
            isHighlighted
            label={t(`customerList.filter.${direction}`)}
            trailingIcon={X}
            onPress={() => onDirectionChange(null)}
          />
        </View>
      )}
    </View>
  );
}

export const CustomerListHeader = memo(Header);

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md, gap: SPACING.md },
  filter: { alignItems: 'flex-start', marginVertical: -SPACING.xs },
});
