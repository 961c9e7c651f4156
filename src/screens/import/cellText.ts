import { isolateText } from '../../i18n/bidirectionalText';

const MAX_CHARACTER_COUNT = 48;

function shortenText(text: string): string {
  const characters = [
    ...text.slice(0, 4 * MAX_CHARACTER_COUNT).replace(/\s+/g, ' '),
  ];
  return characters.length > MAX_CHARACTER_COUNT
    ? `${characters.slice(0, MAX_CHARACTER_COUNT).join('')}…`
    : characters.join('');
}

/** Fits a cell into one short line, in its own direction whatever the sentence around it. */
export function formatCellText(text: string): string {
  return isolateText(shortenText(text));
}
