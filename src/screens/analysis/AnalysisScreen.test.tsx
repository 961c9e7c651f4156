import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { insertTestCustomer } from '../../../test/createTestDatabase';
import { renderLedger } from '../../../test/renderLedger';
import {
  addTransaction,
  pressButton,
  selectOption,
  selectTab,
} from '../../../test/userActions';
import type { Database } from '../../database/database';

async function seedTwoCustomers(database: Database): Promise<void> {
  await insertTestCustomer(database, 'Harbor Café', [
    ['2027-02-01', 90_000],
    ['2027-06-14', 10_000],
  ]);
  await insertTestCustomer(database, 'Nordmühle', [['2027-04-10', -150_000]]);
}

async function openAnalysis(
  seed: (database: Database) => Promise<unknown> = seedTwoCustomers,
) {
  const app = await renderLedger({ seed });
  await selectTab('Analysis');
  return app;
}

function getBarLabels(): string[] {
  return screen
    .queryAllByLabelText(/€[\d,.]+, (Customer owes|We owe|\d+ customers?), /)
    .map(bar => bar.props['aria-label'] ?? bar.props.accessibilityLabel);
}

test('shows the empty state without transactions', async () => {
  await openAnalysis(database => insertTestCustomer(database, 'Harbor Café'));

  expect(screen.getByText('Add transactions to see charts')).toBeVisible();
  expect(screen.queryByText('Save as PDF')).toBeNull();
});

test('a period without activity is a flat line', async () => {
  await openAnalysis(database =>
    insertTestCustomer(database, 'Harbor Café', [['2027-01-05', 15_000]]),
  );

  expect(
    screen.getByLabelText(/Lowest €150.00, highest €150.00/),
  ).toBeVisible();
});

test('summarizes the chart for a screen reader', async () => {
  await openAnalysis();

  expect(
    screen.getByLabelText(
      'Cumulative balance, 1 month: from −€600.00 on May 16, 2027 to −€500.00 on June 14, 2027. Lowest −€600.00, highest −€500.00.',
    ),
  ).toBeVisible();
});

test.each([
  [
    'Balance',
    [
      'Nordmühle, −€1,500.00, We owe, No change',
      'Harbor Café, €1,000.00, Customer owes, +€100.00',
    ],
  ],
  ['Receivables', ['Harbor Café, €1,000.00, Customer owes, +€100.00']],
  ['Payables', ['Nordmühle, €1,500.00, We owe, No change']],
])(
  'the bars of %s show value, direction and change',
  async (metric, expectedLabels) => {
    await openAnalysis();

    await selectOption(metric);

    expect(getBarLabels()).toEqual(expectedLabels);
  },
);

test('groups the customers after the tenth as "Others"', async () => {
  await openAnalysis(async database => {
    for (let index = 1; index <= 12; index += 1) {
      await insertTestCustomer(database, `Shop ${index}`, [
        ['2027-06-01', index * 100],
      ]);
    }
  });

  expect(getBarLabels().slice(9)).toEqual([
    'Shop 3, €3.00, Customer owes, +€3.00',
    'Others, €3.00, 2 customers, +€3.00',
  ]);
});

test('shows a message when no customer has a bar', async () => {
  await openAnalysis(database =>
    insertTestCustomer(database, 'Harbor Café', [['2027-01-05', 15_000]]),
  );

  await selectOption('Payables');

  expect(screen.getByText('You owe nobody today.')).toBeVisible();
});

test('a bar includes a transaction added from its customer', async () => {
  await openAnalysis();

  await pressButton(/^Harbor Café, /);
  await addTransaction('Invoice issued', '50');
  await pressButton('Back');

  expect(getBarLabels()).toContain(
    'Harbor Café, €1,050.00, Customer owes, +€150.00',
  );
});

test.each(['chart-tap', 'chart-drag'])(
  '%s shows the date and value of the nearest point',
  async testId => {
    await openAnalysis();

    await act(async () =>
      fireGestureHandler(getByGestureTestId(testId), [
        { x: 0 },
        { x: 0 },
        { x: 0 },
        { x: 0 },
      ]),
    );

    expect(screen.getByText('Cumulative balance · May 16, 2027')).toBeVisible();
    expect(screen.getByText('−€600.00')).toBeVisible();
  },
);

function selectPreviousPoint(): Promise<void> {
  return act(async () =>
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    }),
  );
}

test('a screen reader steps through the points', async () => {
  await openAnalysis();

  await selectPreviousPoint();

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({
    text: 'June 13, 2027, −€600.00',
  });
});

test('another period returns the selection to today', async () => {
  await openAnalysis();
  await selectPreviousPoint();

  await selectOption('1 week');

  expect(screen.getByText('Cumulative balance · Jun 14, 2027')).toBeVisible();
});

test('keeps the previous figures under their own label while another metric loads', async () => {
  await openAnalysis();

  fireEvent.press(screen.getByRole('radio', { name: 'Payables' }));

  expect(screen.getByRole('radio', { name: 'Payables' })).toBeChecked();
  expect(
    screen.getByLabelText(/^Cumulative balance, .* to −€500.00/),
  ).toBeVisible();
  await screen.findByLabelText(/^Payables, .* to €1,500.00/);
});

test('a failed read can be retried', async () => {
  const { failStatements } = await openAnalysis();
  failStatements(/FROM customers/);
  await selectOption('Payables');
  failStatements(null);

  await pressButton('Try again');

  expect(screen.getByText('Payables · Jun 14, 2027')).toBeVisible();
});
