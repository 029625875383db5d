// Makes the README's picture from the browser build and the sample course: npm run screenshots
import { expect, type Browser, type Page } from '@playwright/test';
import { join } from 'node:path';
import { test } from '../../e2e/support/fixtures';
import { TOURIST, TOURS } from '../../e2e/support/tour';

/** By their names in the tours. */
const SCREENS = ['dashboard', 'mix-up', 'kanji', 'progress'];
const IN_THE_DARK = ['mix-up', 'progress'];
const SCREEN = { width: 390, height: 780 };
const MARGIN = 20;

test.use({ ...TOURIST, deviceScaleFactor: 1.5 });

async function capture(page: Page, name: string) {
  await page.emulateMedia({ colorScheme: IN_THE_DARK.includes(name) ? 'dark' : 'light' });
  // Fonts and the cards below the first frame arrive late, and announce nothing.
  await page.waitForTimeout(1000);
  return (await page.screenshot()).toString('base64');
}

async function compose(browser: Browser, shots: string[], path: string) {
  const page = await browser.newPage();
  const images = shots.map(
    shot =>
      `<img src="data:image/png;base64,${shot}" width="${SCREEN.width}" style="border-radius: 24px">`,
  );
  await page.setContent(
    `<main style="display: inline-flex; gap: ${MARGIN}px; padding: ${MARGIN}px; background: #8b8890">${images.join('')}</main>`,
  );
  await page.getByRole('main').screenshot({ path });
}

test('the README’s picture', async ({ browser, baseURL, standIn, network }) => {
  const shots = new Map<string, string>();
  for (const tour of [TOURS.progress, TOURS.browse, TOURS.reviews]) {
    const page = await browser.newPage({ baseURL, viewport: SCREEN, reducedMotion: 'reduce' });
    const account = standIn.createAccount(TOURIST.accountOptions);
    await tour({ page, standIn, account, network }, async name => {
      if (SCREENS.includes(name)) shots.set(name, await capture(page, name));
    });
  }
  const inOrder = SCREENS.flatMap(name => shots.get(name) ?? []);
  expect(inOrder).toHaveLength(SCREENS.length);
  await compose(browser, inOrder, join(__dirname, '../../docs/screens.png'));
});
