import { useId, type ReactNode } from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

export function Logo({ size }: { size: number }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#2A68E4" />
          <Stop offset="1" stopColor="#5A4FE4" />
        </LinearGradient>
      </Defs>
      <Rect width={96} height={96} rx={26} fill={`url(#${gradientId})`} />
      <Path
        d="M55 28H39a10 10 0 0 0 0 20h18a10 10 0 0 1 0 20H41"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Circle cx={68} cy={28} r={5} fill="#7CF0B4" />
      <Circle cx={28} cy={68} r={5} fill="#FFAE9C" />
    </Svg>
  );
}
