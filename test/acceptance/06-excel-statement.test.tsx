import { insertTestCustomer } from '../createTestDatabase';
import { readWorkbook } from '../exportedFiles';
import { renderLedger } from '../renderLedger';
import { getStatementRows, openCustomer, pressButton } from '../userActions';

test('the Excel statement has the rows and the running balance of the table', async () => {
  const { services } = await renderLedger({
    seed: database =>
      insertTestCustomer(database, 'Demo Trading', [
        ['2027-02-01', 100_000],
        ['2027-03-05', -150_000],
        ['2027-06-14', 25_050],
      ]),
  });
  await openCustomer('Demo Trading');
  expect(getStatementRows()).toEqual([
    'Invoice issued, Jun 14, Debit 250.50, Balance −249.50',
    'Payment received, Mar 5, Credit 1,500.00, Balance −500.00',
    'Invoice issued, Feb 1, Debit 1,000.00, Balance 1,000.00',
  ]);

  await pressButton('Export Excel');
  await pressButton('Save to files');

  const { savedFiles } = services.documentPicker;
  expect(savedFiles.map(file => file.name)).toEqual([
    'statement_Demo_Trading_2027-06-14.xlsx',
  ]);
  expect(
    savedFiles.flatMap(file => readWorkbook(file).rows.slice(8, 12)),
  ).toEqual([
    ['2027-02-01', 'Invoice issued', '', '', '1,000.00', '', '1,000.00'],
    ['2027-03-05', 'Payment received', '', '', '', '1,500.00', '-500.00'],
    ['2027-06-14', 'Invoice issued', '', '', '250.50', '', '-249.50'],
    ['Total', '', '', '', '1,250.50', '1,500.00', '-249.50'],
  ]);
});
