import { screen } from '@testing-library/react-native';
import { insertTestCustomer } from '../../../test/createTestDatabase';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderLedger } from '../../../test/renderLedger';
import {
  fillField,
  pressButton,
  selectOption,
  selectTab,
} from '../../../test/userActions';

async function renderSettings(services = createFakeServices()) {
  await renderLedger({
    services,
    seed: database =>
      insertTestCustomer(database, 'Harbor Café', [['2027-03-01', 1248000]]),
  });
  await selectTab('Settings');
}

async function chooseUsDollar() {
  await pressButton(/^Currency/);
  await fillField('Search currencies', 'usd');
  await selectOption(/^USD/);
}

test('a new company name appears on the Customers tab', async () => {
  await renderSettings();
  await pressButton(/^Company, Atlas/);
  await fillField('Company name', 'Atlas Foods');
  await pressButton('Save');

  await selectTab('Customers');

  expect(screen.getByRole('heading', { name: 'Atlas Foods' })).toBeVisible();
});

test('the currency confirmation quotes a balance of the ledger', async () => {
  await renderSettings();

  await chooseUsDollar();

  expect(
    screen.getByText(
      /the balance of Harbor Café goes from €12,480\.00 to \$12,480\.00\.$/,
    ),
  ).toBeVisible();
});

test('a new currency changes the symbol and converts nothing', async () => {
  await renderSettings();
  await chooseUsDollar();
  await pressButton('Change currency');

  await selectTab('Customers');

  expect(screen.getByLabelText('Net position: $12,480.00')).toBeVisible();
});

test('the company font size applies to the company name', async () => {
  await renderSettings();
  await pressButton('Company font size: smaller');

  await selectTab('Customers');

  expect(screen.getByRole('heading', { name: 'Atlas Wholesale' })).toHaveStyle({
    fontSize: 23,
  });
});

test.each([
  ['tableFontSize', '12', 'Table font size: smaller'],
  ['tableFontSize', '22', 'Table font size: larger'],
  ['companyFontSize', '14', 'Company font size: smaller'],
  ['companyFontSize', '32', 'Company font size: larger'],
])('a %s of %s disables "%s"', async (name, value, buttonName) => {
  const services = createFakeServices();
  services.preferenceStore.set(name, value);

  await renderSettings(services);

  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

test('About leads to the text of a licence', async () => {
  await renderSettings();
  await pressButton('About');
  await pressButton('Open-source licences');

  await pressButton(/^Montserrat/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeVisible();
});
