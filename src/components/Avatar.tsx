import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { TintedCircle } from './TintedCircle';

/** Two initials for a script with letter case, one for any other (Arabic letters would join). */
function getInitials(name: string): string {
  const [first = '#', second = ''] = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  const hasLetterCase = first.toLowerCase() !== first.toUpperCase();
  return (hasLetterCase ? first + second : first).toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactNode {
  return (
    <TintedCircle tone="accent">
      <AppText
        size="label"
        weight="bold"
        color="accentText"
        maxFontSizeMultiplier={1.2}
      >
        {getInitials(name)}
      </AppText>
    </TintedCircle>
  );
}
