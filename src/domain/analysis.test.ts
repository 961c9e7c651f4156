import { getPointChange, getValueTicks } from './analysis';

test.each([
  [
    'positive',
    [420_000, 1_737_025],
    [0, 500_000, 1_000_000, 1_500_000, 2_000_000],
  ],
  ['negative', [-30_000, -5000], [-30_000, -20_000, -10_000, 0]],
  ['mixed', [-4000, 15_000], [-5000, 0, 5000, 10_000, 15_000]],
  ['flat', [15_000, 15_000], [0, 5000, 10_000, 15_000]],
  ['zero', [0, 0], [0, 100]],
])('the ticks of a %s series include 0', (_, values, expectedTicks) => {
  const points = values.map(valueMinor => ({ date: '2027-06-14', valueMinor }));
  expect(getValueTicks(points)).toEqual(expectedTicks);
});

test("a point's change is measured from the first point", () => {
  const points = [
    { date: '2027-06-12', valueMinor: 500 },
    { date: '2027-06-13', valueMinor: -200 },
    { date: '2027-06-14', valueMinor: 900 },
  ];
  expect(getPointChange(points, 1).changeMinor).toBe(-700);
});
