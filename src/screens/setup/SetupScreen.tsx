import Building from 'lucide-react-native/icons/building';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FailureNotice } from '../../components/FailureNotice';
import { FieldRow } from '../../components/FieldRow';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { getYearOfDate } from '../../domain/dates';
import { createCompanySchema } from '../../domain/forms/companyForm';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { Logo } from '../../images/Logo';
import type { ScreenProps } from '../../navigation/routes';
import { setUpLedger } from '../../store/ledgerLifecycle';
import { SPACING } from '../../theme/metrics';
import { CurrencyField } from './CurrencyField';
import { FiscalYearField } from './FiscalYearField';

export function SetupScreen({ navigation }: ScreenProps<'Setup'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [language] = usePreference('language');
  const { currencyCode } = useServices().deviceLocale;
  const currentYear = getYearOfDate(useToday());
  const form = useValidatedForm(createCompanySchema, {
    name: '',
    currencyCode,
    openYear: currentYear,
  });
  const setupAction = useAsyncAction(
    form.handleSubmit(company => dispatch(setUpLedger(company))),
  );

  return (
    <ScrollScreen
      footer={
        <>
          <FailureNotice failure={setupAction.failure} />
          <Button
            label={t('setup.submit')}
            isBusy={setupAction.isRunning}
            onPress={setupAction.run}
          />
          <Button
            label={t('setup.restoreBackup')}
            variant="text"
            isDisabled={setupAction.isRunning}
            onPress={() => navigation.navigate('BackupRestore')}
          />
        </>
      }
    >
      <View style={styles.language}>
        <Chip
          label={LANGUAGE_NAMES[language]}
          accessibilityLabel={`${t('settings.language')}, ${LANGUAGE_NAMES[language]}`}
          icon={Languages}
          trailingIcon={ChevronDown}
          onPress={() => navigation.navigate('Language')}
        />
      </View>
      <View style={styles.introduction}>
        <Logo size={72} />
        <AppText
          role="heading"
          size={30}
          weight="bold"
          maxFontSizeMultiplier={1.4}
        >
          {t('setup.title')}
        </AppText>
        <AppText color="textMuted">{t('setup.message')}</AppText>
      </View>
      <FormTextField
        form={form}
        name="name"
        label={t('company.name')}
        icon={Building}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldRow>
        <Controller
          control={form.control}
          name="currencyCode"
          render={({ field }) => (
            <CurrencyField value={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={form.control}
          name="openYear"
          render={({ field }) => (
            <FiscalYearField
              currentYear={currentYear}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FieldRow>
      <Notice tone="accent" icon={ShieldCheck} message={t('setup.privacy')} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  language: { alignItems: 'flex-end', marginTop: SPACING.xs },
  introduction: { marginVertical: SPACING.md, gap: SPACING.md },
});
