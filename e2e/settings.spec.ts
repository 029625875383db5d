import type { Page } from '@playwright/test';
import { version } from '../package.json';
import type { Account, StandIn } from '../stand-in/standIn';
import { connect, tab } from './support/actions';
import { violationsOn } from './support/axe';
import { expect, test } from './support/fixtures';
import { button, quizOn, shown } from './support/quiz';
import type { Interceptor } from './support/servers';

const dialog = (page: Page) => page.getByRole('dialog');
const PASS: Interceptor = (_, answer) => answer();

interface Scene {
  page: Page;
  standIn: StandIn;
  account: Account;
  network: { intercept(interceptor: Interceptor): void };
}

/** Ends on Settings, with the service still out of reach. */
async function reviewThreeOffline({ page, standIn, account, network }: Scene) {
  account.arrange({ due: [1, 2, 3], clearOthers: true });
  await connect(page, account);
  await expect(shown(page, /^Synced /)).toBeVisible();
  network.intercept(() => null);
  await button(page, 'Start reviews').click();
  await quizOn(page, standIn).finish();
  await button(page, 'Back to Dashboard').click();
  await tab(page, 'Settings');
}

test('settings are kept, and About gives the version and credits', async ({ page, account }) => {
  await connect(page, account);
  await tab(page, 'Settings');
  await expect(shown(page, /A browser cannot schedule reminders/)).toBeVisible();
  await button(page, /^Default sort/).click();
  await page.getByRole('radio', { name: 'Oldest due first' }).click();
  await button(page, 'Increase sentence speed').click();
  await page.getByRole('switch', { name: 'Japanese keyboard' }).click();
  expect(await violationsOn(page)).toEqual([]);

  await page.reload();
  await tab(page, 'Settings');
  await expect(button(page, /^Default sort/)).toContainText('Oldest due first');
  await expect(shown(page, '1.1×')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Japanese keyboard' })).toBeChecked();

  await button(page, 'About').click();
  await expect(shown(page, `Version ${version}`)).toBeVisible();
  await button(page, 'BSD licence').click();
  await expect(shown(page, /Redistributions in binary form must reproduce/)).toBeVisible();
});

test('Sync status lists what waits, and then what became of each', async ({
  page,
  standIn,
  account,
  network,
}) => {
  await reviewThreeOffline({ page, standIn, account, network });
  await button(page, /^Sync status/).click();
  await expect(shown(page, "Can't reach the course service")).toBeVisible();
  await expect(shown(page, 'Waiting · 3')).toBeVisible();

  account.review(1);
  standIn.editSubject(2, { hidden_at: new Date().toISOString() });
  network.intercept(PASS);
  await button(page, 'Sync now').click();
  const listed = (id: number) => page.getByTestId(`subject-${id}`).filter({ visible: true });
  await expect(listed(1)).toContainText(/Already done on the website|already had it/);
  await expect(listed(3)).toContainText('to Apprentice 2');
  await expect(shown(page, 'An item that is no longer available')).toBeVisible();
  await expect(shown(page, /The course has retired this item/)).toBeVisible();

  await button(page, 'Back').click();
  await tab(page, 'Dashboard');
  await expect(shown(page, /^No reviews due/)).toBeVisible();
  await expect(page.getByText(/The service refused/)).toHaveCount(0);
});

test('work is held on vacation, and outlasts downloading everything again', async ({
  page,
  standIn,
  account,
  network,
}) => {
  await reviewThreeOffline({ page, standIn, account, network });
  account.startVacation();
  let release = () => {};
  const held = new Promise<void>(resolve => (release = resolve));
  network.intercept(async (request, answer) => {
    if (request.url.includes('/review_statistics')) await held;
    return answer();
  });
  await button(page, /^Sync status/).click();
  await button(page, 'Download everything again').click();
  await expect(shown(page, 'The course: 45 of 45')).toBeVisible();
  release();
  await expect(shown(page, 'Downloaded again')).toBeVisible();
  await expect(shown(page, 'You are on vacation')).toBeVisible();
  await expect(shown(page, 'Waiting · 3')).toBeVisible();
});

test('signing out offline discards nothing, and once online uploads first', async ({
  page,
  standIn,
  account,
  network,
}) => {
  await reviewThreeOffline({ page, standIn, account, network });
  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText('3 results waiting to upload would be lost');
  await button(page, 'Upload first').click();
  await expect(dialog(page).getByRole('alert')).toContainText("Can't reach the course service");

  let release = () => {};
  const held = new Promise<void>(resolve => (release = resolve));
  network.intercept((_, answer) => held.then(answer));
  await button(page, 'Upload first').click();
  await expect(dialog(page)).toContainText('0 of 3 sent');
  release();
  await expect(page.getByLabel('API token', { exact: true })).toBeVisible();
  expect(account.ledger()).toHaveLength(3);
});

test.describe(() => {
  test.use({ accountOptions: { permissions: [] } });

  test('a read-only token is named at sign-out, and replacing it sends the work', async ({
    page,
    standIn,
    account,
    network,
  }) => {
    await reviewThreeOffline({ page, standIn, account, network });
    network.intercept(PASS);
    await button(page, /^Sync status/).click();
    await button(page, 'Sync now').click();
    await expect(shown(page, 'Your token lacks the reviews:create permission')).toBeVisible();
    await button(page, 'Back').click();

    await button(page, 'Sign out').click();
    await expect(dialog(page).getByRole('alert')).toContainText('reviews:create');
    await dialog(page).getByRole('button', { name: 'Replace token' }).click();
    await connect(page, { token: account.issueToken() });
    await expect(button(page, 'Sync status')).toBeVisible();
    expect(account.ledger()).toHaveLength(3);
  });
});
