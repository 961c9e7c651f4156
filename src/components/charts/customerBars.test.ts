import { createDocumentContext } from '../../../test/exportedFiles';
import { listCustomerBars } from './customerBars';

test('"Others" does not set the scale of the bars', () => {
  const topCustomers = {
    customers: [
      { id: '1', name: 'Nordmühle', valueMinor: -400, changeMinor: 0 },
      { id: '2', name: 'Orsa Deli', valueMinor: 100, changeMinor: 0 },
    ],
    others: { customerCount: 30, valueMinor: 2000, changeMinor: 0 },
  };
  const bars = listCustomerBars(
    { metric: 'balance', topCustomers },
    createDocumentContext(),
  );
  expect(bars.map(bar => bar.lengthRatio)).toEqual([1, 0.25, 1]);
});
