import { act, fireEvent, screen } from '@testing-library/react-native';
import { insertTestCustomer } from '../../../test/createTestDatabase';
import { readWorkbook } from '../../../test/exportedFiles';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { restartApp } from '../../../test/renderApp';
import { renderCustomerDetail, renderLedger } from '../../../test/renderLedger';
import {
  openCustomer,
  pressButton,
  selectOption,
} from '../../../test/userActions';
import { closeFiscalYear } from '../../database/yearEnd';
import type { PdfPreviewProps } from '../../services/types';

const FAILURE_TITLE = 'The file could not be created';

function openDetail(services = createFakeServices()) {
  return renderCustomerDetail([['2027-02-01', 90_000]], { services });
}

/** Opens a PDF whose preview waits for the test to call the returned callbacks. */
async function openLoadingPreview(): Promise<PdfPreviewProps> {
  const PdfPreview = jest.fn((_props: PdfPreviewProps) => null);
  await openDetail({ ...createFakeServices(), PdfPreview });
  await pressButton('PDF');
  await screen.findByText('Loading');
  return PdfPreview.mock.lastCall?.[0] as PdfPreviewProps;
}

test('shows the busy state before it reads the ledger', async () => {
  const { executedStatements } = await openDetail();
  executedStatements.length = 0;

  fireEvent.press(screen.getByRole('button', { name: 'Export Excel' }));

  expect(screen.getByText('Preparing your Excel file')).toBeVisible();
  expect(executedStatements).toEqual([]);
  await screen.findByText('Your Excel file is ready');
});

test.each([
  [
    'Export Excel',
    'statement_Harbor_Café_2027-06-14.xlsx',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ],
  ['PDF', 'statement_Harbor_Café_2027-06-14.pdf', 'application/pdf'],
])('%s shares %s', async (label, name, mimeType) => {
  const { services } = await openDetail();

  await pressButton(label);
  await pressButton('Share');

  expect(services.shareSheet.sharedFiles).toMatchObject([{ name, mimeType }]);
});

test('exports the year on screen', async () => {
  const { services } = await renderLedger({
    company: { openYear: 2026 },
    async seed(database) {
      await insertTestCustomer(database, 'Harbor Café', [['2026-12-20', 100]]);
      await closeFiscalYear(database, 2026);
    },
  });
  await openCustomer('Harbor Café');
  await pressButton('Fiscal year 2027');
  await selectOption(/^2026/);

  await pressButton('Export Excel');
  await pressButton('Share');

  expect(
    services.shareSheet.sharedFiles.map(file => readWorkbook(file).sheet.A9.w),
  ).toEqual(['2026-12-20']);
});

test('confirms a saved copy', async () => {
  await openDetail();
  await pressButton('Export Excel');

  await pressButton('Save to files');

  expect(await screen.findByText('File saved')).toBeOnTheScreen();
});

test('shows no save confirmation after a share', async () => {
  await openDetail();
  await pressButton('Export Excel');

  await pressButton('Share');

  expect(screen.queryByText(/saved/i)).toBeNull();
});

test.each(['Share', 'Save to files'])(
  'cancelling %s is neither an error nor a success',
  async label => {
    const { services } = await openDetail();
    services.shareSheet.cancelNextShare();
    services.documentPicker.cancelNextSave();
    await pressButton('Export Excel');

    await pressButton(label);

    expect(screen.queryByText(/saved/i)).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  },
);

test('reports a failed save', async () => {
  const { services } = await openDetail();
  services.documentPicker.saveFile = () => Promise.reject(new Error('ENOSPC'));
  await pressButton('Export Excel');

  await pressButton('Save to files');

  expect(
    screen.getByText('The file could not be saved or shared. Try again.'),
  ).toBeVisible();
});

test('a zero-byte PDF is a failure', async () => {
  await openDetail(
    createFakeServices({ printPdf: async () => new Uint8Array() }),
  );

  await pressButton('PDF');

  expect(await screen.findByText(FAILURE_TITLE)).toBeVisible();
});

test('a failed export can be retried', async () => {
  const { failStatements } = await openDetail();
  failStatements(/FROM transactions/);
  await pressButton('Export Excel');
  await screen.findByText(FAILURE_TITLE);
  failStatements(null);

  await pressButton('Try again');

  expect(await screen.findByText('Your Excel file is ready')).toBeVisible();
});

test('a PDF can be shared when its preview fails', async () => {
  const { onError } = await openLoadingPreview();

  await act(async () => onError());

  expect(screen.getByText('The preview cannot be shown')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('going back waits until the preview has loaded', async () => {
  const { onLoad } = await openLoadingPreview();

  await pressButton('Back');
  expect(screen.getByText('Account statement')).toBeVisible();

  await act(async () => onLoad(2));
  expect(screen.queryByText('Account statement')).toBeNull();
});

test("the app's own copy is removed at the next launch", async () => {
  const { services } = await openDetail();
  const { fileSystem } = services;
  await pressButton('Export Excel');
  await screen.findByText('Your Excel file is ready');
  expect(
    await fileSystem.listFileNames(fileSystem.exportDirectory),
  ).toHaveLength(1);

  await restartApp(services);

  expect(await fileSystem.listFileNames(fileSystem.exportDirectory)).toEqual(
    [],
  );
});
