import { connect, tab } from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, account }) => {
  const stages = { 1: 9, 4: 5, 5: 6, 9: 5, 10: 2 };
  account.arrange({
    items: Object.entries(stages).map(([id, stage]) => ({ subjectId: Number(id), stage })),
  });
  await connect(page, account);
  await expect(page.getByText(/^Synced /)).toBeVisible();
});

test('each count of a stage opens its list', async ({ page }) => {
  await tab(page, 'Progress');
  await expect(page.getByText('On this device')).toBeVisible();
  await expect(page.getByText(/of all 2,136 Jōyō kanji/)).toBeVisible();

  await page.getByRole('button', { name: '2 Guru kanji' }).click();
  const rows = page.getByRole('button', { name: /Level 1 · Guru/ });
  await expect(rows).toHaveCount(2);
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(rows).toHaveCount(3);
  await page.getByRole('radio', { name: 'Radicals' }).click();
  await expect(page.getByText('No radicals at Guru')).toBeVisible();
});

test('any level can be browsed, up to the last', async ({ page }) => {
  await tab(page, 'Progress');
  await page.getByRole('button', { name: 'Browse levels' }).click();
  await expect(page.getByRole('heading', { name: 'Guru · 2' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Previous level' })).toBeDisabled();

  await page.getByRole('button', { name: 'Choose level' }).click();
  await page.getByRole('radio', { name: 'Level 3' }).click();
  await expect(page.getByTestId('subject-34')).toHaveAccessibleName(/Locked/);
  await expect(page.getByRole('button', { name: 'Next level' })).toBeDisabled();
  await page.getByRole('button', { name: 'Previous level' }).click();
  await expect(page.getByTestId('subject-19')).toBeVisible();
});

test('the workload is charted offline, with its figures in words', async ({ page, network }) => {
  await network.goOffline();
  await page.getByRole('button', { name: 'Next two weeks' }).click();
  await expect(
    page.getByRole('img', { name: /^Expected reviews each day\. Today: \d+/ }),
  ).toBeVisible();
});
