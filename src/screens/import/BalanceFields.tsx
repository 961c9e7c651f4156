import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import {
  assignAmountLayout,
  listAmountColumns,
  type AmountColumn,
} from '../../files/import/columnMapping';
import {
  AMOUNT_FIELDS,
  FIELD_LABEL_KEYS,
} from '../../files/import/importFields';
import type { SheetColumn } from '../../files/import/sheet';
import { SPACING } from '../../theme/metrics';
import { formatCellText } from './cellText';
import { ColumnRows } from './ColumnRows';
import { SEPARATOR_LABEL_KEYS } from './SeparatorSheet';
import type { MappingFieldProps } from './SourceFields';

const SIGN_LABEL_KEYS = {
  balance: {
    standard: 'customerImport.positiveAmounts',
    inverted: 'customerImport.negativeAmounts',
  },
  debitCredit: { standard: 'ledger.debit', inverted: 'ledger.credit' },
} as const;

interface BalanceFieldsProps extends MappingFieldProps {
  sheetColumns: readonly SheetColumn[];
  onSeparatorPress(column: AmountColumn): void;
}

export function BalanceFields({
  sheetColumns,
  mapping,
  onChange,
  onSeparatorPress,
}: BalanceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { amountLayout, isSignInverted } = mapping;
  const amountColumns = listAmountColumns(mapping);
  return (
    <View style={styles.fields}>
      <SegmentedControl
        accessibilityLabel={t('customerImport.balanceSection')}
        segments={(['balance', 'debitCredit'] as const).map(value => ({
          value,
          label: t(`customerImport.amountLayout.${value}`),
        }))}
        value={amountLayout}
        onChange={layout => onChange(assignAmountLayout(mapping, layout))}
      />
      <ColumnRows
        fields={AMOUNT_FIELDS[amountLayout]}
        sheetColumns={sheetColumns}
        mapping={mapping}
        onChange={onChange}
      />
      {amountColumns.map(column => {
        const { field, detection } = column;
        return (
          detection && (
            <SelectField
              key={field}
              label={t('customerImport.separatorLabel', {
                field: t(FIELD_LABEL_KEYS[field]),
              })}
              value={
                detection.separator &&
                t(SEPARATOR_LABEL_KEYS[detection.separator])
              }
              placeholder={t('customerImport.separatorPlaceholder', {
                text: formatCellText(detection.sample),
              })}
              onPress={() => onSeparatorPress(column)}
            />
          )
        );
      })}
      {amountColumns.length > 0 && (
        <Field label={t('customerImport.signLabel')}>
          <SegmentedControl
            accessibilityLabel={t('customerImport.signLabel')}
            segments={(['standard', 'inverted'] as const).map(value => ({
              value,
              label: t(SIGN_LABEL_KEYS[amountLayout][value]),
            }))}
            value={isSignInverted ? 'inverted' : 'standard'}
            onChange={sign =>
              onChange({ ...mapping, isSignInverted: sign === 'inverted' })
            }
          />
        </Field>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
