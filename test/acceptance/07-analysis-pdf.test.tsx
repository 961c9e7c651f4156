import { screen } from '@testing-library/react-native';
import { insertTestCustomer } from '../createTestDatabase';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { extractPageTexts, printPdf } from '../pdfTools';
import { renderLedger } from '../renderLedger';
import { pressButton, selectOption, selectTab } from '../userActions';

async function showYearOfPayables(): Promise<FakeServices> {
  const { services } = await renderLedger({
    services: createFakeServices({ printPdf }),
    async seed(database) {
      await insertTestCustomer(database, 'Harbor Café', [
        ['2027-02-01', 90_000],
      ]);
      await insertTestCustomer(database, 'Nordmühle', [
        ['2027-04-10', -50_000],
      ]);
    },
  });
  await selectTab('Analysis');
  await selectOption('1 week');
  await selectOption('1 year');
  await selectOption('Payables');
  return services;
}

test('switching from 1W to 1Y and to payables redraws the chart by month', async () => {
  await showYearOfPayables();

  expect(
    await screen.findByLabelText(
      /^Payables, 1 year: from €0.00 on July 31, 2026 to €500.00 on June 14, 2027/,
    ),
  ).toBeVisible();
  expect(
    screen.getByText('Apr', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('Save as PDF produces a shareable PDF with the monthly figures', async () => {
  const { shareSheet } = await showYearOfPayables();

  await pressButton('Save as PDF');
  await pressButton('Share');

  expect(shareSheet.sharedFiles).toMatchObject([
    { name: 'report_2027-06-14.pdf', mimeType: 'application/pdf' },
  ]);
  const pageTexts = await Promise.all(
    shareSheet.sharedFiles.map(file => extractPageTexts(file.bytes)),
  );
  expect(pageTexts.join()).toContain(
    'Mar 31, 2027 0.00\nApr 30, 2027 500.00\nMay 31, 2027 500.00',
  );
});
