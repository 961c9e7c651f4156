import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { StatusReport } from '../../domain/types';
import { useCompany } from '../../hooks/useCompany';
import { useLocalization } from '../../hooks/useLocalization';
import { joinWithDot, isolateText } from '../../i18n/bidirectionalText';
import { listTotals, type LabeledAmount } from '../../i18n/totalLabels';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { TONES } from '../../theme/tones';
import { AgingTable } from './AgingTable';

function TotalTile({ label, amount, tone }: LabeledAmount): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      accessible
      aria-label={`${label}: ${amount}`}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <AppText size="caption" color={foreground}>
        {label}
      </AppText>
      <AppText size="label" weight="bold" color={foreground} isTabular>
        {amount}
      </AppText>
    </View>
  );
}

export function StatusCard({ report }: { report: StatusReport }): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const company = useCompany();
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" size="heading" weight="bold">
          {t('reports.generalStatus')}
        </AppText>
        <AppText size="caption" color="textMuted">
          {joinWithDot([
            isolateText(company.name),
            formatter.formatDate(report.date),
          ])}
        </AppText>
      </View>
      <View style={styles.tiles}>
        {listTotals(localization, report.totals).map(total => (
          <TotalTile key={total.tone} {...total} />
        ))}
      </View>
      <AgingTable aging={report.aging} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: SPACING.sm,
    borderRadius: RADIUS.chip,
  },
});
