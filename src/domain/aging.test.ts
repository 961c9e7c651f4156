import { calculateAging } from './aging';

test.each([
  ['2027-07-01', '0-30'],
  ['2027-05-31', '0-30'],
  ['2027-05-30', '31-60'],
  ['2027-05-01', '31-60'],
  ['2027-04-30', '61-90'],
  ['2027-04-01', '61-90'],
  ['2027-03-31', '91+'],
])('on 30 June, a last transaction on %s is in %s', (date, expectedRange) => {
  const buckets = calculateAging(
    [
      { balanceMinor: 700, lastTransactionDate: date },
      { balanceMinor: -200, lastTransactionDate: date },
    ],
    '2027-06-30',
  );
  expect(buckets.filter(bucket => bucket.receivablesMinor > 0)).toEqual([
    { range: expectedRange, receivablesMinor: 700, payablesMinor: 200 },
  ]);
});
