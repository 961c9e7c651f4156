import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { TONES, type Tone } from '../theme/tones';
import { Icon } from './Icon';
import { TintedCircle } from './TintedCircle';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconCircle({
  icon,
  tone = 'accent',
}: IconCircleProps): ReactNode {
  return (
    <TintedCircle tone={tone}>
      <Icon icon={icon} color={TONES[tone].foreground} />
    </TintedCircle>
  );
}
