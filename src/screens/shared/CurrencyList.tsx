import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { OptionRow } from '../../components/OptionRow';
import { SearchField } from '../../components/SearchField';
import { usePreference } from '../../hooks/usePreference';
import { searchCurrencies } from '../../i18n/currencies';
import { SPACING } from '../../theme/metrics';

interface CurrencyListProps {
  selectedCode: string;
  onSelect(currencyCode: string): void;
}

/** A searchable list of currencies, for a BottomSheet with `hasList`. */
export function CurrencyList({
  selectedCode,
  onSelect,
}: CurrencyListProps): ReactNode {
  const { t } = useTranslation();
  const [language] = usePreference('language');
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        label={t('currency.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlatList
        data={searchCurrencies(language, query, selectedCode)}
        keyExtractor={currency => currency.code}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: { code, name } }) => (
          <OptionRow
            label={code}
            description={name}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        )}
        ListEmptyComponent={
          <AppText color="textMuted" isCentered style={styles.noMatch}>
            {t('currency.noMatch')}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.xl, marginBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
  noMatch: { padding: SPACING.xxl },
});
