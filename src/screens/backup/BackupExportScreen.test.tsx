import { screen } from '@testing-library/react-native';
import { insertTestCustomer } from '../../../test/createTestDatabase';
import { renderLedger } from '../../../test/renderLedger';
import {
  createBackupDevice,
  PASSWORD,
} from '../../../test/storage/testBackups';
import { fillField, pressButton, selectTab } from '../../../test/userActions';

async function openExport() {
  const { services } = await renderLedger({
    services: createBackupDevice(),
    seed: database =>
      insertTestCustomer(database, 'Harbor Café', [['2027-03-01', 5500]]),
  });
  await selectTab('Settings');
  await pressButton('Export backup, Never');
  return services;
}

async function submitPasswords(
  password = PASSWORD,
  repeatedPassword = password,
) {
  await fillField('Password', password);
  await fillField('Repeat password', repeatedPassword);
  await pressButton('Create backup');
}

test.each([
  ['1234567', '1234567', 'Use at least 8 characters.'],
  ['12345678', '12345679', 'The two passwords are different.'],
])(
  'the passwords "%s" and "%s" are refused',
  async (password, repeatedPassword, expectedMessage) => {
    await openExport();

    await submitPasswords(password, repeatedPassword);

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
  },
);

test('the saved file is named after the day', async () => {
  const { documentPicker } = await openExport();
  await submitPasswords();

  await pressButton('Save to files');

  expect(documentPicker.savedFiles.map(file => file.name)).toEqual([
    'backup_2027-06-14.saldora',
  ]);
});

test.each(['Save to files', 'Share'])(
  'a completed "%s" counts as a backup',
  async buttonName => {
    await openExport();
    await submitPasswords();

    await pressButton(buttonName);
    await pressButton('Done');

    expect(
      screen.getByRole('button', { name: 'Export backup, Today' }),
    ).toBeVisible();
  },
);

test('a cancelled share does not count as a backup', async () => {
  const { shareSheet } = await openExport();
  await submitPasswords();
  shareSheet.cancelNextShare();

  await pressButton('Share');
  await pressButton('Back');
  await pressButton('Leave');

  expect(
    screen.getByRole('button', { name: 'Export backup, Never' }),
  ).toBeVisible();
});

test('a share without a reported result counts once the user confirms it', async () => {
  const { shareSheet } = await openExport();
  await submitPasswords();
  jest.spyOn(shareSheet, 'shareFile').mockResolvedValueOnce('unknown');
  await pressButton('Share');

  await pressButton('Yes, I sent it');
  await pressButton('Done');

  expect(
    screen.getByRole('button', { name: 'Export backup, Today' }),
  ).toBeVisible();
});

test('an unconfirmed share does not undo an earlier save', async () => {
  const { shareSheet } = await openExport();
  await submitPasswords();
  await pressButton('Save to files');
  jest.spyOn(shareSheet, 'shareFile').mockResolvedValueOnce('unknown');

  await pressButton('Share');

  expect(screen.getByRole('heading', { name: 'Backup saved' })).toBeVisible();
});

test('a full disk gives a message and keeps the password', async () => {
  const { fileSystem } = await openExport();
  jest
    .spyOn(fileSystem, 'appendBytes')
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await submitPasswords();

  expect(
    await screen.findByRole('alert', { name: /free space/ }),
  ).toBeVisible();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});
