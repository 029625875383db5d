import type { Page } from '@playwright/test';
import { connect } from './support/actions';
import { expect, test } from './support/fixtures';
import { button, quizOn, shown } from './support/quiz';

const field = (page: Page) => page.getByLabel('API token', { exact: true });

async function submit(page: Page, token: string) {
  await field(page).fill(token);
  await field(page).press('Enter');
}

test('each failure has its own message, and a messy paste connects', async ({
  page,
  account,
  network,
}) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: /connect/i })).toHaveCount(1);
  const fails = async (token: string, message: string) => {
    await submit(page, token);
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(field(page)).toHaveValue(token);
  };
  await fails(' ', 'Paste your token first');
  await fails('トークン', 'Token not accepted');
  await expect(shown(page, /Latin letters, digits and hyphens/)).toBeVisible();

  network.intercept(() => null);
  await fails(account.token, "Can't reach the course service");
  network.intercept((_, answer) => answer());
  account.setHibernating(true);
  await fails(account.token, 'Your account is hibernating');
  account.setHibernating(false);

  await submit(page, ` "Bearer ${account.token}" `);
  await expect(shown(page, /^Synced /)).toBeVisible();
});

test.describe(() => {
  test.use({ standInSettings: { rateLimit: 0 } });
  test('the rate limit is named', async ({ page, account }) => {
    await page.goto('/');
    await submit(page, account.token);
    await expect(page.getByRole('alert')).toHaveText('The service has had too many requests');
  });
});

test('a token that cannot be saved is reported', async ({ page, account }) => {
  await page.goto('/');
  await field(page).waitFor();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Full');
    };
  });
  await submit(page, account.token);
  await expect(page.getByRole('alert')).toHaveText('Can’t save to this device');
});

test('a revoked token keeps unsent work, which another account never inherits', async ({
  page,
  standIn,
  account,
}) => {
  account.arrange({ due: [1], clearOthers: true });
  await connect(page, account);
  await button(page, 'Start reviews').click();
  account.revokeToken();
  await quizOn(page, standIn).submit((await quizOn(page, standIn).prompt()).right);
  await expect(shown(page, /Your unsent work is kept: 1 result\./)).toBeVisible();

  await submit(page, standIn.createAccount({ username: 'second-learner' }).token);
  await expect(page.getByRole('dialog')).toContainText(
    'Switching to second-learner deletes sample-learner’s data and answer history from this device. 1 change not yet uploaded would be lost.',
  );
  await button(page, 'Cancel').click();
  await submit(page, account.issueToken());
  await expect.poll(() => account.ledger().length).toBe(1);
});

test('a new sample learner replaces the old unasked, but never a real one', async ({
  page,
  servers,
  standIn,
}) => {
  const restartSample = async () => {
    const sample = standIn.createAccount();
    servers.state.sampleToken = sample.token;
    await page.goto('/');
    await button(page, 'Try the sample course').click();
    return sample;
  };
  const real = standIn.createAccount({ username: 'real-learner' });
  await connect(page, real);
  real.revokeToken();
  const first = await restartSample();
  await button(page, 'Delete and switch').click();
  await expect(shown(page, /^Synced /)).toBeVisible();

  first.revokeToken();
  await restartSample();
  await expect(shown(page, /^Synced /)).toBeVisible();
});
