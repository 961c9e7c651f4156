import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/OptionSheet';
import { SearchField } from '../../../components/SearchField';
import { CUSTOMER_SORTS } from '../../../domain/preferences';
import { usePreference } from '../../../hooks/usePreference';
import { SPACING } from '../../../theme/metrics';

/** Owns the typed text, so that a keystroke redraws the field at once and the list in a transition. */
export function CustomerSearchBar({
  onSearch,
}: {
  onSearch(query: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [sort, setSort] = usePreference('customerSort');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);

  useEffect(() => startTransition(() => onSearch(text)), [onSearch, text]);

  return (
    <View style={styles.bar}>
      <SearchField
        label={t('customerList.search')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <IconButton
        icon={ArrowUpDown}
        accessibilityLabel={t('customerList.sortTitle')}
        onPress={() => setIsSortSheetOpen(true)}
      />
      {isSortSheetOpen && (
        <OptionSheet
          title={t('customerList.sortTitle')}
          options={CUSTOMER_SORTS.map(value => ({
            value,
            label: t(`customerList.sort.${value}`),
            description: t(`customerList.sortDescription.${value}`),
          }))}
          value={sort}
          onChange={setSort}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: { flex: 1 },
});
