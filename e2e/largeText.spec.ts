import { connect, tab } from './support/actions';
import { expect, test } from './support/fixtures';
import { scaleText, spiltText } from './support/largeText';
import { button, shown } from './support/quiz';
import { testTours } from './support/testTours';

test.use({ viewport: { width: 360, height: 640 }, serviceWorkers: 'block' });
test.beforeEach(({ page }) => scaleText(page, 2));

test('the imitation doubles body text', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'reviews:create')).toHaveCSS('font-size', '30px');
});

test('a stage takes two lines, so that counts in the thousands have room', async ({
  page,
  account,
}) => {
  await connect(page, account);
  await tab(page, 'Progress');
  const name = (await button(page, 'Burned 0 items').boundingBox())!;
  const count = (await button(page, '0 Burned kanji').boundingBox())!;
  expect(count.y).toBeGreaterThanOrEqual(name.y + name.height);
  expect(count.width).toBeCloseTo(name.width / 3, 0);
});

testTours('work with text at 200%, and none is cut off', async (page, stop) => {
  await page.evaluate(() => document.fonts.ready.then(() => {}));
  expect.soft(await spiltText(page), stop).toEqual([]);
});
