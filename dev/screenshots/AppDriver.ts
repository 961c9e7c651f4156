import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { join } from 'node:path';
import type { ServiceFault } from './serviceFaults';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const LAUNCH_TIMEOUT_MS = 120_000;
const SETTLE_DELAY_MS = 500;
const TOAST_DURATION_MS = 2500;

type Role = 'button' | 'radio' | 'tab';

/** Operates the preview by its visible labels, in the variant's language. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
    private readonly variantName: string,
  ) {}

  async launch(url: '/' | '/?demo'): Promise<void> {
    await this.page.goto(url);
    await this.page
      .getByRole('button')
      .first()
      .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Moves the clock and starts the app again. */
  async relaunchAt(time: Date): Promise<void> {
    await this.page.clock.setSystemTime(time);
    await this.page.reload();
    await this.page.getByRole('button').first().waitFor();
  }

  /** Finds the topmost control whose label starts with `label`. */
  findControl(label: string, role: Role = 'button'): Locator {
    const name = new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
    return this.page.getByRole(role, { name }).last();
  }

  press(label: string, role: Role = 'button'): Promise<void> {
    return this.findControl(label, role).click();
  }

  pressBack(): Promise<void> {
    return this.press(this.t('common.back'));
  }

  async closeSheet(): Promise<void> {
    await this.page.keyboard.press('Escape');
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  fillField(label: string, text: string): Promise<void> {
    return this.page.getByLabel(label, { exact: true }).last().fill(text);
  }

  async openCustomer(name: string): Promise<void> {
    await this.fillField(this.t('customerList.search'), name);
    await this.press(`${name}, `);
  }

  async pickFile(
    buttonLabel: string,
    name: string,
    buffer: Buffer,
  ): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press(buttonLabel);
    await (
      await fileChooser
    ).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  waitForToastToHide(): Promise<void> {
    return this.page.waitForTimeout(TOAST_DURATION_MS);
  }

  async scrollDown(distance: number): Promise<void> {
    await this.page.mouse.move(160, 300);
    await this.page.mouse.wheel(0, distance);
  }

  /** The fault lasts until the next call, across reloads. */
  setFault(fault: ServiceFault | null): Promise<void> {
    return this.page.evaluate(
      json => sessionStorage.setItem('serviceFault', json),
      JSON.stringify(fault),
    );
  }

  /** Takes the screenshot once `expectedText`, if it is given, has appeared. */
  async capture(stateName: string, expectedText?: string): Promise<void> {
    if (expectedText !== undefined) {
      await this.page
        .getByText(expectedText)
        .last()
        .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    }
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
    await this.page.screenshot({
      path: join(OUTPUT_DIRECTORY, this.variantName, `${stateName}.png`),
    });
  }
}
