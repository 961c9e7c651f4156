import { useWindowDimensions } from 'react-native';

const REGULAR_WIDTH = 360;

/** True on a narrow screen or with large system text, where components omit decorative icons. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_WIDTH;
}
