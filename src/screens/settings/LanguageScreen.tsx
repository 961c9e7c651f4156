import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { OptionRow } from '../../components/OptionRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { LANGUAGES } from '../../domain/preferences';
import { usePreference } from '../../hooks/usePreference';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';

export function LanguageScreen({
  navigation,
}: ScreenProps<'Language'>): ReactNode {
  const { t } = useTranslation();
  const [selectedLanguage, setLanguage] = usePreference('language');
  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.language')} />}>
      <Card role="radiogroup" style={styles.card}>
        {LANGUAGES.map(language => (
          <OptionRow
            key={language}
            label={LANGUAGE_NAMES[language]}
            isSelected={language === selectedLanguage}
            onPress={() => {
              setLanguage(language);
              navigation.goBack();
            }}
          />
        ))}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
});
