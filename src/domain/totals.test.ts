import { MAX_AMOUNT_MINOR } from './limits';
import { calculateTotals } from './totals';

test('sums receivables and unsigned payables separately', () => {
  const accounts = [200, -50, 0, 30].map(balanceMinor => ({ balanceMinor }));
  expect(calculateTotals(accounts)).toEqual({
    receivablesMinor: 230,
    payablesMinor: 50,
    netMinor: 180,
  });
});

test('throws instead of returning a total above 2^53', () => {
  const accounts = Array(91).fill({ balanceMinor: MAX_AMOUNT_MINOR });
  expect(() => calculateTotals(accounts)).toThrow(
    expect.objectContaining({ code: 'ledgerLimitExceeded' }),
  );
});
