import { expect, type Page } from '@playwright/test';
import type { Account, StandIn } from '../../stand-in/standIn';
import { connect, refresh, tab } from './actions';
import { sampleUpTo } from './courses';
import { button, idOf, quizOn, shown } from './quiz';
import type { Interceptor } from './servers';

interface Scene {
  page: Page;
  standIn: StandIn;
  account: Account;
  network: { intercept(interceptor: Interceptor): void };
}

/** Called on each screen or state, once it has settled. */
type Visit = (name: string) => Promise<unknown>;

/** For `test.use`: the learner that the tours expect. */
export const TOURIST = {
  course: sampleUpTo(5),
  accountOptions: { preset: 'demo' },
} as const;

const back = (page: Page) => button(page, 'Back').click();
const listed = (page: Page, id: number) =>
  page.getByTestId(`subject-${id}`).filter({ visible: true }).first();

async function arrive({ page, account }: Scene) {
  await connect(page, account);
  await expect(shown(page, /^Synced /)).toBeVisible({ timeout: 60_000 });
}

/** Each begins on a blank page. Together they pass through every screen, and most states. */
export const TOURS = {
  async account(scene, visit) {
    const { page } = scene;
    await page.goto('/');
    await button(page, 'Connect').waitFor();
    await visit('connect');
    await page.getByLabel('API token', { exact: true }).fill('not-a-token');
    await button(page, 'Connect').click();
    await shown(page, 'Token not accepted').waitFor();
    await visit('connect-refused');

    await arrive(scene);
    await tab(page, 'Settings');
    await visit('settings');
    for (const [name, label] of [
      ['default-sort', /^Default sort/],
      ['sign-out', 'Sign out'],
    ] as const) {
      await button(page, label).click();
      await page.getByRole('dialog').waitFor();
      await visit(name);
      await button(page, 'Cancel').click();
    }
    for (const [name, label] of [
      ['replace-token', 'Replace token'],
      ['about', 'About'],
    ] as const) {
      await button(page, label).click();
      await page.getByRole('heading', { name: label }).waitFor();
      await visit(name);
      await back(page);
    }
    await button(page, 'Replace token').click();
    await page.getByLabel('API token', { exact: true }).fill('half a token');
    await back(page);
    await button(page, 'Keep editing').waitFor();
    await visit('discard');
  },

  async progress(scene, visit) {
    const { page } = scene;
    const detour = async (name: string, label: string | RegExp, sign: string | RegExp) => {
      await button(page, label).click();
      await shown(page, sign).waitFor();
      await visit(name);
      await back(page);
    };
    await arrive(scene);
    await button(page, /^Likely (?!date)/).waitFor();
    await visit('dashboard');
    await detour('level-up', /^Likely /, 'Level-up');
    await detour('workload', 'Next two weeks', 'Next two weeks');
    await detour('review-setup', 'Set up', /^Matching: /);
    await detour('practice', 'Practice', 'Leeches');
    await tab(page, 'Progress');
    await shown(page, /Jōyō kanji/).waitFor();
    await visit('progress');
    await detour('stage-list', /^Guru \d+ items$/, /^Level \d · Guru/);
    await detour('level-grid', 'Browse levels', /^Locked · /);
    await button(page, 'Browse levels').click();
    await button(page, 'Choose level').click();
    await page.getByRole('dialog').waitFor();
    await visit('choose-level');
  },

  async browse(scene, visit) {
    const { page, standIn } = scene;
    const search = page.getByLabel('Search', { exact: true }).and(page.getByRole('textbox'));
    const narrow = page.viewportSize()!.width < 768;
    await arrive(scene);
    await tab(page, 'Search');
    await visit('search-empty');
    await search.fill('qqqq');
    await shown(page, 'Nothing found').waitFor();
    await visit('search-nothing');

    await search.fill('mori');
    await listed(page, idOf(standIn, '森')).waitFor();
    await visit('search');
    await listed(page, idOf(standIn, '森')).click();
    await button(page, 'Write it').waitFor();
    await visit('kanji');
    await button(page, 'Add synonym').click();
    await page.getByRole('dialog').waitFor();
    await visit('add-synonym');
    await button(page, 'Cancel').click();
    await button(page, 'Write it').click();
    await page.getByTestId('writing-pad').waitFor();
    await visit('write');
    await back(page);
    if (narrow) await back(page);

    await search.fill('nihon');
    await listed(page, idOf(standIn, '日本', 'vocabulary')).click();
    await shown(page, /^Context/).waitFor();
    await visit('word');
  },

  async lessons(scene, visit) {
    const { page, standIn } = scene;
    await arrive(scene);
    await button(page, 'Pick lessons').click();
    await page.getByRole('checkbox').first().waitFor();
    await button(page, /^Select all: .* kanji$/)
      .first()
      .click();
    await shown(page, /^Adds about/).waitFor();
    await visit('lesson-picker');
    await page.getByRole('textbox', { name: 'Batch size' }).fill('1');
    await button(page, /^Start \d+ lessons?$/).click();
    await page.getByTestId(/^lesson-/).waitFor();
    await visit('lesson');
    await button(page, 'Start quiz').click();
    await quizOn(page, standIn).finish();
    await button(page, 'Next batch').waitFor();
    await visit('batch-done');
  },

  async reviews(scene, visit) {
    const { page, standIn, account, network } = scene;
    const [rest, body] = [idOf(standIn, '休'), idOf(standIn, '体')];
    account.arrange({
      due: [rest, idOf(standIn, '森'), idOf(standIn, '日本', 'vocabulary')],
      items: [{ subjectId: body, stage: 9 }],
      clearOthers: true,
    });
    const quiz = quizOn(page, standIn);
    await arrive(scene);
    network.intercept(() => null);
    await button(page, 'Start reviews').click();
    await quiz.card.waitFor();
    while ((await quiz.prompt()).id !== rest) {
      const card = await quiz.card.getAttribute('data-testid');
      // The toast follows the new card, so it has to be seen before its going means anything.
      await Promise.all([shown(page, 'Skipped').waitFor(), quiz.field.press('>')]);
      await expect(quiz.card).not.toHaveAttribute('data-testid', card!);
      await expect(shown(page, 'Skipped')).toBeHidden();
    }
    await visit('question');
    while (!(await page.getByTestId(`prompt-${rest}-meaning`).isVisible())) {
      await quiz.answer((await quiz.prompt()).id === rest ? 'right' : 'wrong');
      await quiz.next();
    }
    await quiz.submit('きゅう');
    await page.getByRole('alert').filter({ hasText: 'We want the meaning' }).waitFor();
    await visit('retry');
    await quiz.submit('body');
    await button(page, 'Compare').click();
    await visit('mix-up');
    await quiz.next();
    await quiz.answer();
    await visit('correct');
    await button(page, 'Details').click();
    await visit('details');
    await quiz.next();
    await quiz.finish();
    await button(page, 'Back to Dashboard').waitFor();
    await visit('summary');
    await button(page, 'Back to Dashboard').click();
    await shown(page, /waiting to upload/).waitFor();
    await visit('offline');
    await tab(page, 'Settings');
    await button(page, /^Sync status/).click();
    await shown(page, /^Waiting · /).waitFor();
    await visit('sync-status');
  },

  async ways(scene, visit) {
    const { page, standIn, account } = scene;
    const burned = [idOf(standIn, '森'), idOf(standIn, '日本', 'vocabulary')];
    account.arrange({ items: burned.map(subjectId => ({ subjectId, stage: 9 })) });
    const { card } = quizOn(page, standIn);
    await arrive(scene);
    await button(page, 'Practice').click();
    await page.getByRole('radio', { name: /^Burned items/ }).click();
    for (const [name, way] of [
      ['by-ear', /^By ear/],
      ['from-english', /^English to Japanese/],
      ['by-writing', /^By writing/],
    ] as const) {
      await page.getByRole('radio', { name: way }).click();
      await button(page, 'Start practice').click();
      await card.waitFor();
      await visit(name);
      await button(page, 'Close').click();
    }
    await back(page);
    await tab(page, 'Settings');
    await page.getByRole('switch', { name: /^Self-graded/ }).click();
    await tab(page, 'Dashboard');
    await button(page, 'Start reviews').click();
    await button(page, 'Show answer').click();
    await button(page, 'I was right').waitFor();
    await visit('self-graded');
  },

  async trouble({ page, standIn, account, network }, visit) {
    const refreshTo = async (name: string, sign: string | RegExp) => {
      await refresh(page);
      await shown(page, sign).waitFor();
      await visit(name);
    };
    network.intercept((request, serve) => (request.url.includes('/assignments') ? null : serve()));
    await connect(page, account);
    await button(page, 'Try again').waitFor();
    await visit('first-download-failed');
    network.intercept((_, serve) => serve());
    await refresh(page);
    await expect(shown(page, /^Synced /)).toBeVisible({ timeout: 60_000 });

    account.setSubscription(3);
    await refreshTo('capped', /^Your subscription covers/);
    account.startVacation();
    await refreshTo('vacation', 'You are on vacation');
    account.setHibernating(true);
    await refreshTo('hibernating', /hibernating/);
    account.revokeToken();
    // Not Refresh, which an automatic retry could take away first.
    await page.reload();
    await button(page, 'Connect').waitFor();
    await visit('revoked');
    const other = standIn.createAccount({ username: 'second-learner' });
    await page.getByLabel('API token', { exact: true }).fill(other.token);
    await button(page, 'Connect').click();
    await page.getByRole('dialog').waitFor();
    await visit('other-account');
  },
} satisfies Record<string, (scene: Scene, visit: Visit) => Promise<void>>;
