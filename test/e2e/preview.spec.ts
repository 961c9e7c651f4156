import { expect, test, type Locator, type Page } from '@playwright/test';

async function setUpCompany(page: Page) {
  await page.goto('/');
  await page
    .getByLabel('Company name')
    .fill('Atlas Wholesale', { timeout: 240_000 });
  await page.getByRole('button', { name: 'Get started' }).click();
}

async function addCustomer(page: Page, openingBalance: string) {
  await page.getByRole('button', { name: 'Add customer' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Harbor Café');
  await page
    .getByLabel('Opening balance', { exact: true })
    .fill(openingBalance);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Customer saved')).toBeVisible();
}

async function getBoundingBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`${locator} is not visible`);
  }
  return box;
}

test('the preview keeps the ledger across a reload', async ({ page }) => {
  await setUpCompany(page);
  await addCustomer(page, '350');

  await page.reload();

  await expect(
    page.getByRole('button', { name: /^Harbor Café, €350\.00/ }),
  ).toBeVisible();
});

test('12,480,000.00 stays whole at table font 22 on a 320-point screen', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.addInitScript(() =>
    localStorage.setItem('main/preferences/tableFontSize', '22'),
  );
  await setUpCompany(page);

  await addCustomer(page, '12480000');

  const amounts = page.getByText('12,480,000.00', { exact: true });
  await expect(amounts).toHaveCount(2);
  for (const amount of await amounts.all()) {
    const { x, width, height } = await getBoundingBox(amount);
    expect(x + width).toBeLessThan(320 - 16);
    expect(height).toBeLessThan(2 * 22);
  }
});

test('the column header stays visible while the statement scrolls', async ({
  page,
}) => {
  await page.clock.setSystemTime(new Date(2027, 5, 14, 12));
  await page.goto('/?demo');
  await page
    .getByLabel('Search customers')
    .fill('Harbor', { timeout: 240_000 });
  await page.getByRole('button', { name: /^Harbor Café/ }).click();
  await page
    .getByRole('button', { name: /^Invoice issued/ })
    .nth(8)
    .waitFor();

  await page.mouse.wheel(0, 900);

  await expect(page.getByText('Current balance')).not.toBeInViewport();
  await expect(page.getByText('Debit', { exact: true })).toBeInViewport();
});

test('Arabic mirrors the tab bar after the restart', async ({ page }) => {
  await setUpCompany(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();

  await page.reload();

  const customersTab = await getBoundingBox(
    page.getByRole('tab', { name: 'العملاء' }),
  );
  const settingsTab = await getBoundingBox(
    page.getByRole('tab', { name: 'الإعدادات' }),
  );
  expect(customersTab.x).toBeGreaterThan(settingsTab.x);
});
