import { expect, test } from './support/fixtures';
import { scaleText, spiltText } from './support/largeText';
import { TOURIST, TOURS } from './support/tour';

test.use({
  ...TOURIST,
  viewport: { width: 360, height: 640 },
  serviceWorkers: 'block',
  contextOptions: { reducedMotion: 'reduce' },
});

for (const [name, tour] of Object.entries(TOURS)) {
  test(`the ${name} screens work with text at 200%, and none is cut off`, async ({
    page,
    standIn,
    account,
    network,
  }) => {
    test.slow();
    await scaleText(page, 2);
    await tour({ page, standIn, account, network }, async stop => {
      await page.evaluate(() => document.fonts.ready.then(() => {}));
      expect.soft(await spiltText(page), stop).toEqual([]);
    });
  });
}
