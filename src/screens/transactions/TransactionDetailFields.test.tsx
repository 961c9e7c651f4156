import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderCustomerDetail } from '../../../test/renderLedger';
import { setTimeZone } from '../../../test/setTimeZone';
import {
  addTransaction,
  fillField,
  getStatementRows,
  pickDate,
  pressButton,
} from '../../../test/userActions';

describe('the date', () => {
  test('defaults to the local day just after midnight in Istanbul', async () => {
    setTimeZone('Europe/Istanbul');
    await renderCustomerDetail([], {
      services: createFakeServices({
        currentTime: new Date('2026-12-31T21:30:00Z'),
      }),
    });

    await pressButton('Add transaction');

    expect(
      screen.getByRole('button', { name: 'Date, Jan 1, 2027' }),
    ).toBeVisible();
  });

  test.each(['America/Mexico_City', 'Europe/Madrid'])(
    'stays the picked day in %s',
    async timeZone => {
      setTimeZone(timeZone);
      await renderCustomerDetail();
      await pressButton('Add transaction');
      await fillField('Amount', '42');
      await pickDate('Date', '2027-01-01');

      await pressButton('Save');

      expect(getStatementRows()[0]).toMatch(/^Invoice issued, Jan 1,/);
    },
  );

  test('follows the clock when the app returns to the foreground', async () => {
    const { services } = await renderCustomerDetail();
    services.clock.setCurrentTime(new Date(2027, 5, 15, 8));
    const [, onAppStateChange] =
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.findLast(([eventName]) => eventName === 'change') ?? [];
    act(() => onAppStateChange?.('active'));
    await pressButton('Add transaction');

    expect(
      screen.getByRole('button', { name: 'Date, Jun 15, 2027' }),
    ).toBeVisible();
  });

  test('is not substituted when today is outside the open year', async () => {
    await renderCustomerDetail([], { company: { openYear: 2026 } });

    await addTransaction('Invoice issued', '42');

    expect(screen.getByRole('alert', { name: 'Choose a date.' })).toBeVisible();
  });

  test('opens its picker when Save is pressed without one', async () => {
    await renderCustomerDetail([], { company: { openYear: 2026 } });

    await addTransaction('Invoice issued', '42');

    expect(await screen.findByTestId('date-picker')).toBeVisible();
  });

  test('links to the year-end screen when today is outside the open year', async () => {
    await renderCustomerDetail([], { company: { openYear: 2026 } });
    await pressButton('Add transaction');

    await pressButton(/^Your books are still in 2026/);

    expect(screen.getByLabelText('Type 2026 to confirm')).toBeVisible();
  });
});
