import { Buffer } from 'buffer';
import { renderApp } from '../renderApp';
import { getCurrentLedger } from '../storage/testLedgers';
import {
  addCustomer,
  addTransaction,
  fillField,
  pressButton,
} from '../userActions';

test('the database file holds no readable text', async () => {
  const { services } = await renderApp();
  await fillField('Company name', 'Atlas Wholesale');
  await pressButton('Get started');
  await addCustomer('Demo Trading');
  await addTransaction('Invoice issued', '1,000.00');

  const { databasePath } = await getCurrentLedger(services);
  const content = Buffer.from(
    services.fileSystem.readFile(databasePath),
  ).toString('latin1');

  expect(content.length).toBeGreaterThan(4096);
  expect(content).not.toMatch(
    /SQLite format|CREATE TABLE|Atlas Wholesale|Demo Trading|invoiceIssued/,
  );
});
