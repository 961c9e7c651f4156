import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactNode } from 'react';
import { Controller, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DirectionControl } from '../../components/DirectionControl';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { ENTRY_TYPES } from '../../domain/effects';
import type { TransactionFormValues } from '../../domain/forms/transactionForm';
import type { EntryType } from '../../domain/types';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const TYPE_ICONS: Record<EntryType, LucideIcon> = {
  invoiceIssued: FilePlus,
  paymentReceived: ArrowDownLeft,
  invoiceAccepted: FileMinus,
  paymentMade: ArrowUpRight,
};

/** The four types, or the direction when an opening balance is edited. */
export function TransactionTypeField({
  form,
}: {
  form: UseFormReturn<TransactionFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { field: typeField } = useController({
    control: form.control,
    name: 'type',
  });

  if (typeField.value === 'openingBalance') {
    return (
      <Field label={t('ledger.transactionType.openingBalance')}>
        <Controller
          control={form.control}
          name="direction"
          render={({ field }) => (
            <DirectionControl value={field.value} onChange={field.onChange} />
          )}
        />
      </Field>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('ledger.type')} style={styles.grid}>
      {ENTRY_TYPES.map(type => (
        <TypeTile
          key={type}
          type={type}
          isSelected={type === typeField.value}
          onPress={() => typeField.onChange(type)}
        />
      ))}
    </View>
  );
}

interface TypeTileProps {
  type: EntryType;
  isSelected: boolean;
  onPress(): void;
}

function TypeTile({ type, isSelected, onPress }: TypeTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const foreground = isSelected ? 'accentText' : 'text';
  const backgroundColor = isSelected ? colors.accentBackground : colors.surface;
  const borderColor = isSelected ? colors.accentText : colors.border;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor, borderColor }]}
    >
      <Icon icon={TYPE_ICONS[type]} size={18} color={foreground} />
      <AppText size="label" weight="semiBold" color={foreground}>
        {t(`ledger.transactionType.${type}`)}
      </AppText>
      <AppText size="caption" color="textMuted">
        {t(`transactionForm.typeHint.${type}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    gap: 2,
  },
});
