import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { TONES, type Tone } from '../theme/tones';

interface PaperProps {
  x: number;
  y: number;
  width: number;
  height: number;
}

function Paper({ y, ...frame }: PaperProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Rect {...frame} y={y + 4} rx={13} fill="#0C111D" opacity={0.06} />
      <Rect
        {...frame}
        y={y}
        rx={12}
        fill={colors.surface}
        stroke={colors.border}
      />
    </>
  );
}

function AccountsArtwork({ tint }: { tint: string }): ReactNode {
  const { colors } = useTheme();
  const rows = [
    { transform: 'translate(14 36) rotate(-4)', badgeColor: colors.receivable },
    { transform: 'translate(17 80) rotate(3)', badgeColor: colors.payable },
  ];
  return rows.map(({ transform, badgeColor }) => (
    <G key={transform} transform={transform}>
      <Paper x={0} y={0} width={168} height={44} />
      <Circle cx={23} cy={22} r={12} fill={tint} />
      <Rect x={43} y={18} width={70} height={8} rx={4} fill={colors.border} />
      <Rect
        x={122}
        y={16}
        width={34}
        height={12}
        rx={6}
        fill={badgeColor}
        opacity={0.6}
      />
    </G>
  ));
}

function ChartArtwork({ tint }: { tint: string }): ReactNode {
  const { colors } = useTheme();
  const linePath = 'M36 106L62 84L86 94L114 62L136 70L162 48';
  return (
    <G transform="rotate(-3 100 85)">
      <Paper x={20} y={30} width={160} height={104} />
      <Path d={`${linePath}V120H36Z`} fill={tint} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

function DocumentArtwork({ tint }: { tint: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform="rotate(-4 100 85)">
      <Paper x={46} y={18} width={106} height={130} />
      <Rect x={60} y={34} width={40} height={9} rx={4.5} fill={colors.accent} />
      <Rect x={60} y={54} width={78} height={22} rx={6} fill={tint} />
      {[colors.receivable, colors.payable, colors.receivable].map(
        (amountColor, index) => (
          <G key={index} transform={`translate(60 ${88 + index * 16})`}>
            <Rect width={48} height={7} rx={3.5} fill={colors.border} />
            <Rect
              x={56}
              width={22}
              height={7}
              rx={3.5}
              fill={amountColor}
              opacity={0.6}
            />
          </G>
        ),
      )}
    </G>
  );
}

const ARTWORKS = {
  accounts: AccountsArtwork,
  chart: ChartArtwork,
  document: DocumentArtwork,
};

export type IllustrationSubject = keyof typeof ARTWORKS;

interface LedgerIllustrationProps {
  subject: IllustrationSubject;
  icon: LucideIcon;
  tone: Tone;
  scale: number;
}

export function LedgerIllustration({
  subject,
  icon: Glyph,
  tone,
  scale,
}: LedgerIllustrationProps): ReactNode {
  const { colors } = useTheme();
  const tint = colors[TONES[tone].background];
  const Artwork = ARTWORKS[subject];
  return (
    <View>
      <Svg width={200 * scale} height={170 * scale} viewBox="0 0 200 170">
        <Circle cx={100} cy={85} r={84} fill={tint} />
        <Artwork tint={tint} />
      </Svg>
      <View
        style={[
          styles.badge,
          {
            backgroundColor: colors.accent,
            borderColor: colors.background,
            end: 12 * scale,
            width: 56 * scale,
            height: 56 * scale,
          },
        ]}
      >
        <Glyph size={22 * scale} color={colors.onAccent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    bottom: 4,
    borderWidth: 4,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
