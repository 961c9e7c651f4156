import type { TFunction } from 'i18next';
import { createDocumentContext } from '../../test/exportedFiles';
import { formatAxisValue } from './analysisLabels';

test.each([
  [0, '0'],
  [50_000, '500'],
  [150_000, '1.5K'],
  [-2_000_000, '−20K'],
  [1_500_000_000, '15M'],
  [200_000_000_000, '2B'],
])('abbreviates %d in English as %s', (valueMinor, expectedText) => {
  expect(formatAxisValue(createDocumentContext(), valueMinor)).toBe(
    expectedText,
  );
});

test.each([
  ['ja', 500_000, '5,000'],
  ['ja', 2_000_000, '2 analysis.axisUnit.tenThousand'],
  ['zh', 1_500_000_000, '1,500 analysis.axisUnit.tenThousand'],
  ['zh', 20_000_000_000, '2 analysis.axisUnit.hundredMillion'],
] as const)(
  '%s counts %d in powers of 10,000',
  (language, valueMinor, expectedText) => {
    const { formatter } = createDocumentContext({ language });
    const t = ((key: string, { value }: { value: string }) =>
      `${value} ${key}`) as TFunction;
    expect(formatAxisValue({ t, formatter }, valueMinor)).toBe(expectedText);
  },
);
