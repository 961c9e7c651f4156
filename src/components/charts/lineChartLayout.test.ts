import { createDocumentContext } from '../../../test/exportedFiles';
import { getBucketEndDates } from '../../domain/chartBuckets';
import {
  calculateLineChartLayout,
  type LineChartLayout,
} from './lineChartLayout';

function createYearLayout(context = createDocumentContext()): LineChartLayout {
  const points = getBucketEndDates('1Y', '2027-06-14').map(date => ({
    date,
    valueMinor: -20_000,
  }));
  return calculateLineChartLayout(
    { period: '1Y', points },
    { width: 254, height: 168 },
    context,
  );
}

test('a narrow chart skips date labels and keeps the last', () => {
  const dateLabels = createYearLayout().labels.filter(
    label => label.anchor === 'middle',
  );
  expect(dateLabels.map(label => label.text)).toEqual([
    'Aug',
    'Oct',
    'Dec',
    'Feb',
    'Apr',
    'Jun',
  ]);
});

test('the zero line of a negative series is at the top of the plot', () => {
  expect(createYearLayout().getY(0)).toBe(10);
});

test('time runs from left to right in Arabic', () => {
  const { getX } = createYearLayout(createDocumentContext({ language: 'ar' }));
  expect(getX(0)).toBeLessThan(getX(11));
});

test.each([
  [-40, 0],
  [900, 11],
])(
  'a touch at x = %d, outside the plot, selects point %d',
  (x, expectedIndex) => {
    expect(createYearLayout().findNearestIndex(x)).toBe(expectedIndex);
  },
);
