import {
  act,
  configure,
  fireEvent,
  screen,
} from '@testing-library/react-native';

type Name = string | RegExp;

// Covers PBKDF2 and PDF printing on a slow machine.
configure({ asyncUtilTimeout: 15_000 });

/** Lets pending promises and zero-delay timers, and the renders they cause, finish inside act(). */
export async function flushUpdates(): Promise<void> {
  await act(() => new Promise(resolve => setTimeout(resolve, 0)));
}

async function pressElement(role: string, name: Name): Promise<void> {
  const element = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(element));
  await flushUpdates();
}

export const pressButton = (name: Name) => pressElement('button', name);
export const selectOption = (name: Name) => pressElement('radio', name);
export const selectTab = (name: Name) => pressElement('tab', name);

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens the date field labelled `label` and picks the yyyy-MM-dd `date`. */
export async function pickDate(label: string, date: string): Promise<void> {
  await pressButton(new RegExp(`^${label}, `));
  fireEvent.changeText(screen.getByTestId('date-picker'), date);
  await act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'submitEditing'),
  );
}

export function openCustomer(name: string): Promise<void> {
  return pressButton(new RegExp(`^${name}, `));
}

/** Starts on the Customers tab and ends on the new customer's detail screen. */
export async function addCustomer(name: string): Promise<void> {
  await pressButton('Add customer');
  await fillField('Name', name);
  await pressButton('Save');
}

/** Starts and ends on a customer's detail screen. */
export async function addTransaction(
  type: string,
  amount: string,
): Promise<void> {
  await pressButton('Add transaction');
  await fillField('Amount', amount);
  await selectOption(new RegExp(`^${type}`));
  await pressButton('Save');
}

function getButtonLabels(name: RegExp): string[] {
  return screen
    .queryAllByRole('button', { name })
    .map(button => button.props.accessibilityLabel);
}

/** Returns the label of each row of the statement table, newest first. */
export function getStatementRows(): string[] {
  return getButtonLabels(/, Balance /);
}

/** Returns the names in the customer list, in order. */
export function getCustomerNames(): string[] {
  return getButtonLabels(/, (Customer owes|We owe|Settled), /).map(label =>
    label.slice(0, label.indexOf(', ')),
  );
}
