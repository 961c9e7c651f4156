import { screen } from '@testing-library/react-native';
import { insertTestCustomer } from '../../../test/createTestDatabase';
import { renderCustomerDetail, renderLedger } from '../../../test/renderLedger';
import {
  fillField,
  openCustomer,
  pressButton,
} from '../../../test/userActions';

async function renderCustomer(balanceMinor: number) {
  const { services } = await renderLedger({
    seed: database =>
      insertTestCustomer(database, 'Roth & Vey', [
        ['2027-03-01', balanceMinor],
      ]),
  });
  await openCustomer('Roth & Vey');
  return services.shareSheet;
}

test('the reminder names both parties, the amount and the date', async () => {
  const shareSheet = await renderCustomer(1248000);
  await pressButton('Remind');

  await pressButton('Share reminder');

  expect(shareSheet.sharedMessages).toEqual([
    expect.stringMatching(
      /^Hello Roth & Vey,[^]*Atlas Wholesale is €12,480\.00 as of June 14, 2027\./,
    ),
  ]);
});

test('the reminder leaves out an invoice dated after today', async () => {
  await renderCustomerDetail([
    ['2027-03-01', 100050],
    ['2027-11-20', 30000],
  ]);

  await pressButton('Remind');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    /is €1,000\.50 as of June 14, 2027/,
  );
});

test('a customer whose only invoice is dated after today has no Remind button', async () => {
  await renderCustomerDetail([['2027-11-20', 30000]]);

  expect(screen.queryByRole('button', { name: 'Remind' })).toBeNull();
});

test('the edited message is the one that is shared', async () => {
  const shareSheet = await renderCustomer(1248000);
  await pressButton('Remind');
  await fillField('Message', 'Could you pay on Friday?');

  await pressButton('Share reminder');

  expect(shareSheet.sharedMessages).toEqual(['Could you pay on Friday?']);
});

test('cancelling the share sheet keeps the edited message', async () => {
  const shareSheet = await renderCustomer(1248000);
  await pressButton('Remind');
  await fillField('Message', 'Could you pay on Friday?');
  shareSheet.cancelNextShare();

  await pressButton('Share reminder');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'Could you pay on Friday?',
  );
});

test('a customer whom we owe has no Remind button', async () => {
  await renderCustomer(-5000);

  expect(screen.queryByRole('button', { name: 'Remind' })).toBeNull();
});
