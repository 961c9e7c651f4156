import { calculateEffectMinor, getBalanceDirection } from './effects';

test.each([
  ['invoiceIssued', 500, 500],
  ['paymentReceived', 500, -500],
  ['invoiceAccepted', 500, -500],
  ['paymentMade', 500, 500],
  ['openingBalance', -500, -500],
] as const)('%s of %i has the effect %i', (type, amount, expectedEffect) => {
  expect(calculateEffectMinor(type, amount)).toBe(expectedEffect);
});

test.each([
  [1, 'customerOwes'],
  [-1, 'weOwe'],
  [0, 'settled'],
])('a balance of %i has the direction %s', (balance, expectedDirection) => {
  expect(getBalanceDirection(balance)).toBe(expectedDirection);
});
