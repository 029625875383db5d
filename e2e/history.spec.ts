import { connect, tab } from './support/actions';
import { expect, test } from './support/fixtures';
import { button, quizOn, shown } from './support/quiz';

test('the browser’s Back goes back a screen, keeps a session, and leaves only from Dashboard', async ({
  page,
  standIn,
  account,
}) => {
  account.arrange({ due: [1, 2], clearOthers: true });
  const quiz = quizOn(page, standIn);
  const depth = () => page.evaluate(() => history.state?.depth ?? 0);
  await connect(page, account);

  await tab(page, 'Settings');
  await button(page, 'About').click();
  await expect.poll(depth).toBe(2);
  await page.goBack();
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.goBack();

  await button(page, 'Start reviews').click();
  await quiz.answer();
  await quiz.next();
  await page.goBack();
  await button(page, 'Resume session · 1 left').click();
  await quiz.finish();
  await button(page, 'Back to Dashboard').click();
  await expect.poll(depth).toBe(0);

  await page.goForward();
  await expect.poll(depth).toBe(0);
  await expect(shown(page, /^No reviews due/)).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});
