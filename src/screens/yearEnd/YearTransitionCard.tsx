import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SummaryCard } from '../../components/SummaryCard';
import { ACCENT_OVERLAY_COLOR } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';

interface LabeledYear {
  label: string;
  year: number;
}

function YearColumn({ label, year }: LabeledYear): ReactNode {
  return (
    <View accessible style={styles.column}>
      <AppText size="label" color="onAccent" isCentered>
        {label}
      </AppText>
      <AppText
        size="amount"
        weight="bold"
        color="onAccent"
        isCentered
        maxFontSizeMultiplier={1.2}
      >
        {year}
      </AppText>
    </View>
  );
}

export function YearTransitionCard({
  from,
  to,
}: {
  from: LabeledYear;
  to: LabeledYear;
}): ReactNode {
  return (
    <SummaryCard style={styles.card}>
      <YearColumn {...from} />
      <View style={styles.arrow}>
        <Icon icon={ArrowRight} color="onAccent" />
      </View>
      <YearColumn {...to} />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  arrow: {
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: ACCENT_OVERLAY_COLOR,
  },
});
