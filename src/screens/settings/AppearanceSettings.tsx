import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import {
  ACCENTS,
  COMPANY_FONT_SIZES,
  TABLE_FONT_SIZES,
  THEME_MODES,
} from '../../domain/preferences';
import { useCompany } from '../../hooks/useCompany';
import { useFormatter } from '../../hooks/useFormatter';
import { usePreference } from '../../hooks/usePreference';
import { joinWithDot } from '../../i18n/bidirectionalText';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { ACCENT_FILLS } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { FontSizeSetting } from './FontSizeSetting';
import { SettingRow } from './SettingRow';

const SAMPLE_AMOUNT_MINOR = 125_000;

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useCompany();
  const { formatTableAmount } = useFormatter();
  const [language] = usePreference('language');
  const [themeMode, setThemeMode] = usePreference('theme');
  const [tableFontSize, setTableFontSize] = usePreference('tableFontSize');
  const [companyFontSize, setCompanyFontSize] =
    usePreference('companyFontSize');
  return (
    <RowCard>
      <ListRow
        icon={Languages}
        title={t('settings.language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('Language')}
      />
      <View style={styles.themeRow}>
        <SegmentedControl
          accessibilityLabel={t('settings.theme')}
          segments={THEME_MODES.map(value => ({
            value,
            label: t(`settings.themeMode.${value}`),
          }))}
          value={themeMode}
          onChange={setThemeMode}
        />
      </View>
      <AccentSetting />
      <FontSizeSetting
        label={t('settings.tableFontSize')}
        range={TABLE_FONT_SIZES}
        value={tableFontSize}
        onChange={setTableFontSize}
      >
        <AppText size={tableFontSize}>
          {joinWithDot([
            t('ledger.transactionType.invoiceIssued'),
            formatTableAmount(SAMPLE_AMOUNT_MINOR),
          ])}
        </AppText>
      </FontSizeSetting>
      <FontSizeSetting
        label={t('settings.companyFontSize')}
        range={COMPANY_FONT_SIZES}
        value={companyFontSize}
        onChange={setCompanyFontSize}
      >
        <AppText size={companyFontSize} weight="bold">
          {company.name}
        </AppText>
      </FontSizeSetting>
    </RowCard>
  );
}

function AccentSetting(): ReactNode {
  const { t } = useTranslation();
  const [selectedAccent, setAccent] = usePreference('accent');
  return (
    <SettingRow label={t('settings.accent')}>
      {ACCENTS.map(accent => (
        <Touchable
          key={accent}
          role="radio"
          aria-label={t(`settings.accentName.${accent}`)}
          aria-checked={accent === selectedAccent}
          onPress={() => setAccent(accent)}
          style={styles.centered}
        >
          <View
            style={[
              styles.swatch,
              styles.centered,
              { backgroundColor: ACCENT_FILLS[accent].accent },
            ]}
          >
            {accent === selectedAccent && (
              <Icon icon={Check} color="onAccent" />
            )}
          </View>
        </Touchable>
      ))}
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  themeRow: { paddingHorizontal: 14, paddingVertical: 10 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  swatch: { width: 36, height: 36, borderRadius: RADIUS.pill },
});
