import type { Page } from '@playwright/test';
import { violationsOn } from './support/axe';
import { expect, test } from './support/fixtures';
import { testTours } from './support/testTours';

const SIZES = { phone: { width: 360, height: 640 }, tablet: { width: 1024, height: 768 } };

/** The labels of controls that are too small for a thumb, or that run off the side. */
const misfits = (page: Page) =>
  page
    .locator('button, [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link]')
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(control => {
          const { width, height, left, right } = control.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < 44 || left < 0 || right > innerWidth + 1;
        })
        .map(control => control.ariaLabel ?? control.textContent),
    );

for (const [size, viewport] of Object.entries(SIZES)) {
  test.describe(`on a ${size}`, () => {
    test.use({ viewport });

    testTours('pass axe in both themes, and their controls fit', async (page, stop) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(() => new Promise(requestAnimationFrame));
        expect.soft(await violationsOn(page), `${stop}, ${colorScheme}`).toEqual([]);
      }
      expect.soft(await misfits(page), stop).toEqual([]);
    });
  });
}
