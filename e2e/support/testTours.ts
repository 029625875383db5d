import type { Page } from '@playwright/test';
import { test } from './fixtures';
import { TOURIST, TOURS } from './tour';

/** Declares a test for each tour, which runs `check` at every stop. */
export function testTours(claim: string, check: (page: Page, stop: string) => Promise<void>) {
  test.use({ ...TOURIST, contextOptions: { reducedMotion: 'reduce' } });
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`the ${name} screens ${claim}`, async ({ page, standIn, account, network }) => {
      test.slow();
      await tour({ page, standIn, account, network }, stop => check(page, stop));
    });
  }
}
