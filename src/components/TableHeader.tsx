import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { CardSegment } from './Card';

/** The sticky first segment of a table. Its backing hides the rows behind the rounded corners. */
export function TableHeader({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.background }}>
      <CardSegment
        isFirst
        isLast={false}
        style={{ backgroundColor: colors.surfaceMuted }}
      >
        {children}
      </CardSegment>
    </View>
  );
}
