import type { Page } from '@playwright/test';
import { smallCourse } from '../stand-in/smallCourse';
import { connect, savedForOffline } from './support/actions';
import { violationsOn } from './support/axe';
import { expect, test } from './support/fixtures';
import { button, quizOn, shown } from './support/quiz';

const RADICAL = 1;
const WORDS = [9, 10];
const KANA_WORD = 15;
const IMAGE_RADICAL = 18;

const tick = (page: Page, id: number) =>
  page
    .getByRole('checkbox')
    .and(page.getByTestId(`subject-${id}`))
    .click();

test('picked lessons run in batches, and each batch is started on the service', async ({
  page,
  standIn,
  account,
}) => {
  account.arrange({ lessons: [RADICAL, 4, ...WORDS, KANA_WORD], clearOthers: true });
  const started = () => account.ledger().map(({ subjectId }) => subjectId);
  const quiz = quizOn(page, standIn);
  await connect(page, account);
  await button(page, 'Pick lessons').click();
  await expect(button(page, 'Start lessons')).toBeDisabled();
  await button(page, 'Select all: level 1 vocabulary').click();
  await page.getByRole('textbox', { name: 'Batch size' }).fill('2');
  await expect(shown(page, /^Adds about \d+ reviews in the next 7 days$/)).toBeVisible();
  expect(await violationsOn(page)).toEqual([]);
  await button(page, 'Start 3 lessons').click();

  await expect(page.getByTestId(`lesson-${WORDS[0]}`)).toContainText('Lesson 1 of 2');
  await page.keyboard.press('ArrowRight');
  await expect(page.getByTestId(`lesson-${WORDS[1]}`)).toContainText('Lesson 2 of 2');
  await button(page, 'Start quiz').click();
  await quiz.finish();
  await expect(shown(page, 'You learned 2 items, with 1 picked lesson to go.')).toBeVisible();
  await expect.poll(() => new Set(started())).toEqual(new Set(WORDS));

  await button(page, 'Next batch').click();
  await button(page, 'Start quiz').click();
  expect(await quiz.finish()).toMatchObject([{ id: KANA_WORD, question: 'meaning' }]);
  await expect(button(page, 'Pick lessons')).toBeVisible();
  await expect.poll(account.lessonSubjectIds).toEqual([RADICAL, 4]);
});

test('a radical is held back until its image can be had, and then shows offline in both themes', async ({
  page,
  account,
  network,
}) => {
  account.arrange({ lessons: [IMAGE_RADICAL], clearOthers: true });
  network.intercept((request, answer) => (request.url.includes('image') ? null : answer()));
  await page.goto('/');
  await savedForOffline(page);
  await connect(page, account);
  await button(page, 'Pick lessons').click();
  await tick(page, IMAGE_RADICAL);
  await button(page, 'Start 1 lesson').click();
  await expect(shown(page, '1 radical held back')).toBeVisible();

  network.intercept((_request, answer) => answer());
  await button(page, 'Try again').click();
  const lesson = page.getByTestId(`lesson-${IMAGE_RADICAL}`);
  await expect(lesson).toBeVisible();

  await network.goOffline();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.reload();
    await button(page, 'Pick lessons').click();
    await tick(page, IMAGE_RADICAL);
    await button(page, 'Start 1 lesson').click();
    const image = lesson.getByRole('img', { name: 'Radical image', exact: true }).locator('img');
    await expect(image.first()).not.toHaveJSProperty('naturalWidth', 0);
  }
});

test.describe('with 500 lessons', () => {
  const lessons = Array.from({ length: 500 }, (_, index) => 9 + index);
  test.use({ course: { subjects: origin => smallCourse({ vocabulary: 500 }, origin) } });

  test('only those in view are drawn, and all can be picked', async ({ page, account }) => {
    account.arrange({ lessons, clearOthers: true });
    await connect(page, account);
    await button(page, 'Pick lessons').click();
    await button(page, 'Select all: level 1 vocabulary').click();
    await expect(button(page, 'Start 500 lessons')).toBeEnabled();
    expect(await page.getByRole('checkbox').count()).toBeLessThan(250);
  });

  test('rows below the fold are drawn even if the browser never reports idle time', async ({
    page,
    account,
  }) => {
    await page.addInitScript(() => {
      window.requestIdleCallback = (callback, options) =>
        options?.timeout ? window.setTimeout(callback, options.timeout) : 1;
    });
    account.arrange({ lessons, clearOthers: true });
    await connect(page, account);
    await button(page, 'Pick lessons').click();
    const lowest = async () => (await page.getByRole('checkbox').last().boundingBox()).y;
    await expect.poll(lowest).toBeGreaterThan(2 * page.viewportSize().height);
  });
});
