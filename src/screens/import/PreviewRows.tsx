import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { BalanceBadge } from '../../components/BalanceBadge';
import type { SkipCause } from '../../files/import/customerRow';
import { FIELD_LABEL_KEYS } from '../../files/import/importFields';
import type { CustomerRow, SkippedRow } from '../../files/import/importPreview';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { CustomerIdentity } from '../shared/CustomerIdentity';
import { formatCellText } from './cellText';

/** Causes that leave nothing for the user to correct. */
const INFORMATIONAL_CAUSE_CODES: SkipCause['code'][] = [
  'duplicate',
  'totalsRow',
  'repeatedHeader',
];

export function ImportedRowContent({
  row: { rowNumber, name, openingBalanceMinor },
}: {
  row: CustomerRow;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  return (
    <CustomerIdentity
      name={name}
      caption={t('customerImport.row', { rowNumber })}
    >
      <AppText weight="bold" isTabular>
        {formatAmount(openingBalanceMinor)}
      </AppText>
      <BalanceBadge balanceMinor={openingBalanceMinor} />
    </CustomerIdentity>
  );
}

export function SkippedRowContent({
  row: { rowNumber, name, cause },
}: {
  row: SkippedRow;
}): ReactNode {
  const { t } = useTranslation();
  const { code, field, text, ...details } = cause;
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Badge
          label={t('customerImport.row', { rowNumber })}
          tone={
            INFORMATIONAL_CAUSE_CODES.includes(code) ? 'neutral' : 'warning'
          }
        />
        <AppText weight="semiBold" style={styles.name}>
          {name && formatCellText(name)}
        </AppText>
      </View>
      <AppText size="label" color="textMuted">
        {t(`customerImport.skipCause.${code}`, {
          replace: {
            ...details,
            field: field && t(FIELD_LABEL_KEYS[field]),
            text: text && formatCellText(text),
          },
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACING.md, gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
