// Prints timings and asserts nothing about them: it is a benchmark that uses Playwright's runner.

import { test, type Page } from '@playwright/test';
import {
  installPageTimer,
  measureScrollFrames,
  timeUntilVisible,
} from './pageTimer';

const LEDGERS = [
  { name: '40 customers', url: '/?demo', customerName: 'Harbor Café' },
  {
    name: '5,000 customers, 200,000 transactions',
    url: '/?demo=large',
    customerName: 'Harbor Café 1',
  },
];
const ROUND_COUNT = 7;
const IDLE_DELAY_MS = 400;
const CUSTOMER_ROW = /^Sort customers\n.*, (Customer owes|We owe|Settled), /;

type Samples = Record<string, number[]>;

function getPercentile(values: number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return Math.round(sortedValues[Math.floor(values.length * fraction)] ?? NaN);
}

/** Searches for the customer, records an invoice, and visits the tabs that it changes. */
async function measureRound(
  page: Page,
  customerName: string,
  round: number,
  samples: Samples,
): Promise<void> {
  async function measureStep(
    name: string,
    performAction: () => Promise<unknown>,
    pattern: RegExp,
  ): Promise<void> {
    await page.waitForTimeout(IDLE_DELAY_MS);
    const [elapsedTime] = await Promise.all([
      timeUntilVisible(page, pattern),
      performAction(),
    ]);
    (samples[name] ??= []).push(elapsedTime);
  }
  const pressButton = (name: string | RegExp) => () =>
    page.getByRole('button', { name }).click();
  const selectTab = (name: string) => () =>
    page.getByRole('tab', { name }).click();
  const typeQuery = (query: string) => () =>
    page.getByLabel('Search customers').fill(query);

  // Each round adds 101 billion, so the leading digit of a figure shows that it is refreshed.
  const refreshedAmount = `${round}\\d\\d(,\\d{3}){3}`;

  await measureStep(
    'Search',
    typeQuery(customerName),
    new RegExp(`^Sort customers\\n${customerName}, `),
  );
  await measureStep(
    'Open the customer',
    pressButton(new RegExp(`^${customerName}, `)),
    /, Balance /,
  );
  await measureStep(
    'Open the form',
    pressButton('Add transaction'),
    /^New transaction$/,
  );
  await page.getByLabel('Amount', { exact: true }).fill('101,000,000,000');
  await measureStep(
    'Save',
    pressButton('Save'),
    new RegExp(`Balance ${refreshedAmount}`),
  );
  await measureStep(
    'Back to the list, refreshed',
    pressButton('Back'),
    new RegExp(`^Receivables: €${refreshedAmount}`),
  );
  await typeQuery('')();
  await measureStep(
    'Analysis tab, refreshed',
    selectTab('Analysis'),
    new RegExp(`^Cumulative balance.* to €${refreshedAmount}`),
  );
  await measureStep(
    'Reports tab, refreshed',
    selectTab('Reports'),
    new RegExp(`^${customerName}, ${refreshedAmount}`),
  );
  await measureStep('Customers tab', selectTab('Customers'), CUSTOMER_ROW);
}

async function reportScrolling(page: Page, listName: string): Promise<void> {
  const durations = await measureScrollFrames(page, 300, 60);
  const mountedCount = await page.getByRole('button').count();
  console.log(
    `| Scroll ${listName} | median frame ${getPercentile(durations, 0.5)}, 95th percentile ${getPercentile(durations, 0.95)}, ${mountedCount} controls mounted |`,
  );
}

for (const { name, url, customerName } of LEDGERS) {
  test(name, async ({ page }) => {
    await installPageTimer(page);
    await page.goto(url, { timeout: 0 });
    const samples: Samples = {
      Launch: [await timeUntilVisible(page, CUSTOMER_ROW)],
    };
    for (let round = 1; round <= ROUND_COUNT; round += 1) {
      await measureRound(page, customerName, round, samples);
    }

    console.log(`\n| ${name} | Median ms (first run) |\n| --- | --- |`);
    for (const [stepName, values] of Object.entries(samples)) {
      console.log(
        `| ${stepName} | ${getPercentile(values, 0.5)} (${Math.round(values[0] ?? NaN)}) |`,
      );
    }
    await reportScrolling(page, 'the customers');
    await page.getByRole('tab', { name: 'Reports' }).click();
    await reportScrolling(page, 'the report');
    await page.getByRole('tab', { name: 'Reports' }).click();
    await page
      .getByRole('button', { name: new RegExp(`^${customerName}, `) })
      .click();
    await page
      .getByRole('button', { name: /, Balance / })
      .first()
      .waitFor();
    await reportScrolling(page, 'the statement');
  });
}
