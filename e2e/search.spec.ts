import { connect, tab } from './support/actions';
import { sampleUpTo } from './support/courses';
import { expect, test } from './support/fixtures';
import { shown } from './support/quiz';

test.use({ course: sampleUpTo(4) });

test('a new query shows its best match, however far the last was scrolled', async ({
  page,
  account,
}) => {
  const field = page.getByRole('textbox', { name: 'Search' });
  const rows = page.getByTestId(/^subject-/).filter({ visible: true });
  await connect(page, account);
  await expect(shown(page, /^Synced /)).toBeVisible();
  await tab(page, 'Search');
  await field.fill('t');
  await rows.nth(20).scrollIntoViewIfNeeded();
  await expect(rows.first()).not.toBeInViewport();

  const before = await rows.first().getAttribute('data-testid');
  await field.fill('s');
  await expect(rows.first()).not.toHaveAttribute('data-testid', before!);
  await expect(rows.first()).toBeInViewport({ ratio: 1 });
});
