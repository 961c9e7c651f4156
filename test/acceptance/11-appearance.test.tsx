import { screen } from '@testing-library/react-native';
import { insertTestCustomer } from '../createTestDatabase';
import { restartApp } from '../renderApp';
import { renderLedger } from '../renderLedger';
import {
  openCustomer,
  pressButton,
  selectOption,
  selectTab,
} from '../userActions';

const DARK_TEXT_COLOR = '#F1F4FA';
const SALMON_COLOR = '#FF9B85';

async function changeAppearance() {
  const { services } = await renderLedger({
    seed: database =>
      insertTestCustomer(database, 'Harbor Café', [['2027-03-01', 20000]]),
  });
  await selectTab('Settings');
  await selectOption('Dark');
  await selectOption('Salmon');
  for (let fontSize = 14; fontSize < 20; fontSize += 1) {
    await pressButton('Table font size: larger');
  }
  return services;
}

test.each([
  ['at once', () => selectTab('Customers')],
  ['after a restart', restartApp],
])(
  'dark theme, salmon accent and table font 20 apply %s',
  async (_timing, showCustomers) => {
    const services = await changeAppearance();

    await showCustomers(services);
    await openCustomer('Harbor Café');

    expect(screen.getByText('Invoice issued')).toHaveStyle({
      color: DARK_TEXT_COLOR,
      fontSize: 20,
    });
    expect(screen.getByRole('button', { name: 'Add transaction' })).toHaveStyle(
      { backgroundColor: SALMON_COLOR },
    );
  },
);
