import { screen } from '@testing-library/react-native';
import type { FakeServices } from './fakes/createFakeServices';
import type { TestFile } from './importFiles';
import { renderLedger } from './renderLedger';
import { pressButton, selectTab } from './userActions';

/** Starts on any tab and ends on the column mapping, or on the file's refusal. */
export async function pickImportFile(
  { documentPicker }: FakeServices,
  { name, bytes }: TestFile,
): Promise<void> {
  await selectTab('Settings');
  await pressButton(/Import customers/);
  documentPicker.queueDocument(name, bytes);
  await pressButton('Choose a file');
  await screen.findByText(name);
}

/** Starts the app on an empty ledger and picks `file`. */
export async function openMapping(file: TestFile) {
  const app = await renderLedger({ company: { openYear: 2027 } });
  await pickImportFile(app.services, file);
  return app;
}

export async function showImportPreview(): Promise<void> {
  await pressButton('Show preview');
  await screen.findByText('Import preview');
}

/** Starts on the preview and ends on the Customers tab. */
export async function confirmImport(): Promise<void> {
  await pressButton(/^Import [\d,]+ customers?$/);
  await pressButton('Go to customers');
  await screen.findByLabelText('Search customers');
}

/** Returns the receivables and payables of the visible totals card. */
export function getTotals(): string[] {
  return screen
    .getAllByRole('button', { name: /^(Receivables|Payables): / })
    .map(button => button.props.accessibilityLabel);
}
