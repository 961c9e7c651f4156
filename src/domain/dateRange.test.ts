import { changeRangeEnd, clampDateToYear, getMonthRange } from './dateRange';

test.each([
  ['2028-03-31', -1, { fromDate: '2028-02-01', toDate: '2028-02-29' }],
  ['2027-01-15', -1, { fromDate: '2026-12-01', toDate: '2026-12-31' }],
  ['2027-06-14', 0, { fromDate: '2027-06-01', toDate: '2027-06-30' }],
])('getMonthRange(%s, %d) is %j', (date, monthOffset, expectedRange) => {
  expect(getMonthRange(date, monthOffset)).toEqual(expectedRange);
});

test.each([
  ['2026-12-31', '2027-01-01'],
  ['2027-06-14', '2027-06-14'],
  ['2028-01-01', '2027-12-31'],
])('clampDateToYear(%s, 2027) is %s', (date, expectedDate) => {
  expect(clampDateToYear(date, 2027)).toBe(expectedDate);
});

test('changeRangeEnd moves toDate along with a later fromDate', () => {
  const range = { fromDate: '2027-01-01', toDate: '2027-03-31' };

  expect(changeRangeEnd(range, 'fromDate', '2027-05-02')).toEqual({
    fromDate: '2027-05-02',
    toDate: '2027-05-02',
  });
});
