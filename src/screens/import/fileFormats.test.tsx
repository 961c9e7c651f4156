import { screen } from '@testing-library/react-native';
import {
  confirmImport,
  getTotals,
  pickImportFile,
  showImportPreview,
} from '../../../test/importActions';
import { createCsvFile, createWorkbookFile } from '../../../test/importFiles';
import { renderLedger } from '../../../test/renderLedger';
import { getCustomerNames, pressButton } from '../../../test/userActions';

const HEADER = 'Name,Balance';
const LINES = ['Harbor Café,9000.00', 'Orsa Deli,-415.20'] as const;

test.each([
  ['commas', createCsvFile(HEADER, ...LINES)],
  [
    'semicolons',
    createCsvFile('Name;Balance', 'Harbor Café;9000.00', 'Orsa Deli;-415.20'),
  ],
  [
    'tabs',
    createCsvFile(
      'Name\tBalance',
      'Harbor Café\t9,000.00',
      'Orsa Deli\t-415.20',
    ),
  ],
  [
    'decimal commas',
    createCsvFile('Name;Balance', 'Harbor Café;9.000', 'Orsa Deli;-415,20'),
  ],
  [
    'currency symbols',
    createCsvFile(HEADER, 'Harbor Café,"€9,000.00"', 'Orsa Deli,-415.20 EUR'),
  ],
  ['a typographic minus', createCsvFile(HEADER, LINES[0], 'Orsa Deli,−415.20')],
  ['a byte order mark', createCsvFile(`\uFEFF${HEADER}`, ...LINES)],
  ['a title', createCsvFile('Open accounts, June', '', HEADER, ...LINES)],
  ['empty rows', createCsvFile(HEADER, '', LINES[0], ',', LINES[1], '')],
  ['a totals row', createCsvFile(HEADER, ...LINES, 'Total,8584.80')],
  ['other letter case', createCsvFile('NAME,balance', ...LINES)],
  [
    'debit and credit',
    createCsvFile(
      'Name;Debit;Credit',
      'Harbor Café;9.000,00;0,00',
      'Orsa Deli;0,00;415,20',
    ),
  ],
  [
    'numeric workbook cells',
    createWorkbookFile({
      Customers: [
        ['Name', 'Balance'],
        ['Harbor Café', 9000],
        ['Orsa Deli', -415.2],
      ],
    }),
  ],
])('a file with %s gives the same customers and totals', async (_, file) => {
  const { services } = await renderLedger();

  await pickImportFile(services, file);
  await showImportPreview();
  await confirmImport();

  expect(getCustomerNames()).toEqual(['Harbor Café', 'Orsa Deli']);
  expect(getTotals()).toEqual(['Receivables: €9,000.00', 'Payables: €415.20']);
});

test.each([
  [
    'not UTF-8',
    'a.csv',
    Buffer.from('Name\nCafé', 'latin1'),
    /Save it as CSV UTF-8 or \.xlsx/,
  ],
  ['over 5 MB', 'a.csv', new Uint8Array(6_000_000), /larger than 5 MB/],
  [
    'over 20,000 rows',
    'a.csv',
    Buffer.from('A\n'.repeat(20_001)),
    /more than 20,000 rows/,
  ],
  [
    'a photo',
    'a.jpg',
    Buffer.from([0xff, 0xd8, 0xff]),
    /reads \.xlsx and \.csv files/,
  ],
  ['empty', 'a.csv', new Uint8Array(), /The file is empty/],
  [
    'badly quoted',
    'a.csv',
    Buffer.from('Name\n"Orsa'),
    /^Row 2 has a quotation mark/,
  ],
  ['a damaged workbook', 'a.xlsx', Buffer.from('PK'), /damaged or incomplete/],
])(
  'a file that is %s is refused with the cause',
  async (_, name, bytes, message) => {
    const { services } = await renderLedger();

    await pickImportFile(services, { name, bytes });

    expect(screen.getByText(message)).toBeVisible();
  },
);

test('another file can be chosen after a refusal', async () => {
  const { services } = await renderLedger();
  await pickImportFile(services, { name: 'a.csv', bytes: new Uint8Array() });

  services.documentPicker.queueDocument('b.csv', createCsvFile(HEADER).bytes);
  await pressButton('Choose another file');

  expect(await screen.findByText('Check the columns')).toBeVisible();
});
