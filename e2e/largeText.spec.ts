import { expect, test } from './support/fixtures';
import { scaleText, spiltText } from './support/largeText';
import { shown } from './support/quiz';
import { testTours } from './support/testTours';

test.use({ viewport: { width: 360, height: 640 }, serviceWorkers: 'block' });
test.beforeEach(({ page }) => scaleText(page, 2));

test('the imitation doubles body text', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'reviews:create')).toHaveCSS('font-size', '30px');
});

testTours('work with text at 200%, and none is cut off', async (page, stop) => {
  await page.evaluate(() => document.fonts.ready.then(() => {}));
  expect.soft(await spiltText(page), stop).toEqual([]);
});
