import type { Page } from '@playwright/test';

declare global {
  interface Window {
    /** The time of the app's start, or of the latest click or input. */
    actionStartTime: number;
  }
}

/** Call this before the page loads. */
export async function installPageTimer(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const startTimer = (): void => {
      window.actionStartTime = performance.now();
    };
    window.interceptServices = startTimer;
    ['click', 'input'].forEach(eventName =>
      window.addEventListener(eventName, startTimer, true),
    );
  });
}

/**
 * Resolves with the milliseconds from the latest input to the end of the first
 * frame in which the visible labels and headings, one a line, match `pattern`.
 */
export function timeUntilVisible(page: Page, pattern: RegExp): Promise<number> {
  return page.evaluate(async source => {
    const readVisibleLabels = (): string =>
      [...document.querySelectorAll('[aria-label], [role=heading]')]
        .filter(
          element =>
            element.checkVisibility() && !element.closest('[aria-hidden=true]'),
        )
        .map(element => element.ariaLabel ?? element.textContent)
        .join('\n');
    while (!new RegExp(source, 'm').test(readVisibleLabels())) {
      await new Promise(requestAnimationFrame);
    }
    await new Promise(resolve => setTimeout(resolve));
    return performance.now() - window.actionStartTime;
  }, pattern.source);
}

/** Scrolls the list under the screen's centre for `frameCount` frames, and returns each frame's duration. */
export function measureScrollFrames(
  page: Page,
  frameCount: number,
  pointsPerFrame: number,
): Promise<number[]> {
  return page.evaluate(
    async options => {
      let list = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
      while (list && !/auto|scroll/.test(getComputedStyle(list).overflowY)) {
        list = list.parentElement;
      }
      const durations: number[] = [];
      while (durations.length < options.frameCount) {
        const startTime = performance.now();
        list?.scrollBy(0, options.pointsPerFrame);
        await new Promise(requestAnimationFrame);
        durations.push(performance.now() - startTime);
      }
      return durations;
    },
    { frameCount, pointsPerFrame },
  );
}
