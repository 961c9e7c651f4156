import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

/** A bordered surface with padding. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    />
  );
}

function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** A card of full-width rows with a divider between each two. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.rowCard}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One item of a virtualized list whose items together look like a RowCard. */
export function CardSegment({
  isFirst,
  isLast,
  style,
  ...viewProps
}: CardSegmentProps): ReactNode {
  return (
    <Card
      {...viewProps}
      style={[
        styles.rowCard,
        !isFirst && styles.notFirst,
        !isLast && styles.notLast,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACING.lg },
  divider: { height: 1 },
  rowCard: { padding: 0, overflow: 'hidden' },
  notFirst: {
    borderTopWidth: 0,
    borderTopStartRadius: 0,
    borderTopEndRadius: 0,
  },
  notLast: { borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
});
