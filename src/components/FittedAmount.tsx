import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { estimateAmountWidth } from '../theme/textWidth';
import { AppText, type AppTextProps } from './AppText';

interface FittedAmountProps extends Pick<AppTextProps, 'color' | 'weight'> {
  maximumSize: number;
  children: string;
}

/** Fills its parent's width and shrinks the font until the amount fits on one line. */
export function FittedAmount({
  maximumSize,
  children,
  weight = 'bold',
  color,
}: FittedAmountProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const fittedSize = Math.floor(
    availableWidth / estimateAmountWidth(children, fontScale),
  );
  return (
    <View
      style={styles.container}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <AppText
        size={fittedSize > 0 ? Math.min(maximumSize, fittedSize) : maximumSize}
        weight={weight}
        color={color}
        isTabular
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
