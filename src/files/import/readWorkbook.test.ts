import { CFB } from '@e965/xlsx';
import {
  createWorkbookFile,
  previewBalances,
  previewFile,
  previewSkipCauses,
  type TestFile,
} from '../../../test/importFiles';
import { createI18n } from '../../i18n/createI18n';
import { parseSpreadsheet } from './readSpreadsheet';
import { buildTemplate } from './templateWorkbook';

const HEADER = ['Name', 'Balance'];
const ROWS = [HEADER, ['Orsa', 415.2]];

function createContainer(entryName: string, fileType: string): Uint8Array {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, entryName, Buffer.from('content'));
  return new Uint8Array(CFB.write(container, { type: 'buffer', fileType }));
}

function createFileWithSheetXml(search: RegExp, replacement: string): TestFile {
  const { name, bytes } = createWorkbookFile({ Customers: ROWS });
  const container = CFB.read(Buffer.from(bytes), { type: 'buffer' });
  const entry = CFB.find(container, 'sheet1.xml');
  entry.content = Buffer.from(
    String(entry.content).replace(search, replacement),
  );
  return {
    name,
    bytes: CFB.write(container, { type: 'buffer', fileType: 'zip' }),
  };
}

test.each([
  [{ t: 's', v: '00418' }, '00418'],
  [{ t: 'n', v: 418, z: '00000' }, '00418'],
  [{ t: 'n', v: 305550142, z: '000\\ 0000000' }, '030 5550142'],
  [{ t: 'n', v: 4930555014212 }, '4930555014212'],
  [{ t: 'n', v: 4930555014212, z: '0.00E+00' }, '4930555014212'],
  [{ t: 'n', v: 5550142, z: '#,##0.00' }, '5550142'],
])('reads the phone cell %j as %s', (cell, phone) => {
  const file = createWorkbookFile({
    Customers: [
      ['Name', 'Phone'],
      ['Orsa', cell],
    ],
  });

  expect(previewFile(file).customers[0]?.phone).toBe(phone);
});

test('reads the value of an amount that its format rounds', () => {
  const file = createWorkbookFile({
    Customers: [HEADER, ['Orsa', { t: 'n', v: 415.2, z: '#,##0' }]],
  });

  expect(previewBalances(file)).toEqual([['Orsa', 41520]]);
});

test.each([
  ['a date', { t: 'n', v: 46_154, z: 'dd.mm' }],
  ['a percentage', { t: 'n', v: 0.12, z: '0%' }],
  ['a formula error', { t: 'e', v: 0x17 }],
])('does not read %s as an amount', (_, cell) => {
  const file = createWorkbookFile({ Customers: [HEADER, ['Orsa', cell]] });

  expect(previewSkipCauses(file)).toEqual([[2, 'amountUnreadable']]);
});

test.each([
  ['no stored result', '<c r="B2"><f>C2-D2</f><v></v></c>'],
  ['an error that SheetJS does not know', '<c r="B2" t="e"><v>#SPILL!</v></c>'],
])('does not read a formula with %s as zero', (_, cellXml) => {
  const file = createFileWithSheetXml(/<c r="B2".*?<\/c>/, cellXml);

  expect(previewSkipCauses(file)).toEqual([[2, 'amountUnreadable']]);
});

test('skips a tax number with more digits than a spreadsheet keeps', () => {
  const file = createWorkbookFile({
    Customers: [
      ['Name', 'Tax number'],
      ['Orsa', 911101080000000000],
    ],
  });

  expect(previewSkipCauses(file)).toEqual([[2, 'digitsLost']]);
});

test('starts on the sheet whose header matches', () => {
  const file = createWorkbookFile({ Cover: [['June list']], Customers: ROWS });

  expect(previewBalances(file)).toEqual([['Orsa', 41520]]);
});

test('omits hidden and empty sheets', () => {
  const { name, bytes } = createWorkbookFile(
    { Old: ROWS, Blank: [], Current: ROWS },
    workbook => (workbook.Workbook = { Sheets: [{ Hidden: 1 }] }),
  );

  expect(parseSpreadsheet(name, bytes).sheets).toMatchObject([
    { name: 'Current' },
  ]);
});

test.each(['A1:XFD1048576', 'A1'])('ignores the declared range %s', range => {
  const file = createFileWithSheetXml(/A1:B2/, range);

  expect(previewBalances(file)).toEqual([['Orsa', 41520]]);
});

test('maps every column of the template, which holds no customer', () => {
  const bytes = buildTemplate(createI18n('en').t, false);

  expect(parseSpreadsheet('template.xlsx', bytes).mapping).toMatchObject({
    columns: { name: 0, phone: 1, email: 2, taxNumber: 3, note: 4, balance: 5 },
    sheet: { rows: [{ rowNumber: 1 }] },
  });
});

describe('a refused workbook', () => {
  const { bytes } = createWorkbookFile({ Customers: ROWS });
  const changedText = Buffer.from(bytes)
    .toString('latin1')
    .replace('415.2', '915.2');
  const linkedFile = createFileWithSheetXml(
    /<\/sheetData>/,
    '$&<hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>',
  );

  test.each([
    [
      'a password',
      'workbookProtected',
      createContainer('EncryptedPackage', 'cfb'),
    ],
    ['the .xls format', 'unsupportedFile', createContainer('Workbook', 'cfb')],
    ['no worksheet', 'unsupportedFile', createContainer('document.xml', 'zip')],
    ['a missing end', 'workbookDamaged', bytes.slice(0, 4000)],
    ['a changed digit', 'workbookDamaged', Buffer.from(changedText, 'latin1')],
    ['other content', 'workbookDamaged', Buffer.from('Name,Balance')],
    ['a hyperlink on every cell', 'workbookDamaged', linkedFile.bytes],
  ])('with %s is %s', (_, code, fileBytes) => {
    expect(() => parseSpreadsheet('customers.xlsx', fileBytes)).toThrow(
      expect.objectContaining({ code }),
    );
  });
});
