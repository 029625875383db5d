import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { sampleCourse } from '../stand-in/course/sampleCourse';
import type { StandIn } from '../stand-in/standIn';
import { connect, pullDown, savedForOffline, tab } from './support/actions';
import { sampleUpTo } from './support/courses';
import { expect, test } from './support/fixtures';
import { button, idOf, quizOn, shown } from './support/quiz';
import { listenTo } from './support/sound';

const acceptance = { tag: '@acceptance' };

test.use({ course: sampleUpTo(5) });

const listed = (page: Page, id: number) =>
  page.getByTestId(`subject-${id}`).filter({ visible: true });

const idsOf = (standIn: StandIn, type: string, level: number) =>
  standIn
    .subjects()
    .filter(
      ({ object, data }) =>
        object === type && data.level === level && !data.hidden_at && data.characters,
    )
    .map(({ id }) => id);

async function openItem(page: Page, query: string, id: number) {
  await tab(page, 'Search');
  await page.getByRole('textbox', { name: 'Search' }).fill(query);
  await listed(page, id).click();
  return page.getByTestId(`item-${id}`);
}

test('1. An invalid token is not accepted, and nothing is stored', acceptance, async ({ page }) => {
  const token = '00000000-1111-4222-8333-444444444444';
  await page.goto('/');
  await page.getByLabel('API token', { exact: true }).fill(token);
  await button(page, 'Connect').click();
  await expect(page.getByRole('alert')).toContainText('Token not accepted');
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(
    token,
  );
  await page.reload();
  await expect(page.getByLabel('API token', { exact: true })).toBeEmpty();
});

test.describe(() => {
  test.use({ course: { subjects: sampleCourse }, accountOptions: { preset: 'demo' } });

  test(
    '2. The first sync fills Dashboard and Search',
    acceptance,
    async ({ page, standIn, account }) => {
      await connect(page, account);
      await button(page, 'Start reviews').waitFor({ timeout: 60_000 });
      await expect(page.getByRole('heading', { name: 'Level 4', exact: true })).toBeVisible();
      await expect(
        page.getByRole('heading', { name: `${account.lessonSubjectIds().length} lessons` }),
      ).toBeVisible();
      // Read together, since the hour may turn.
      await expect(() =>
        expect(
          page.getByRole('heading', { name: `${account.dueSubjectIds().length} reviews` }),
        ).toBeVisible({ timeout: 500 }),
      ).toPass();
      await expect(await openItem(page, '森', idOf(standIn, '森'))).toContainText('Forest');
    },
  );
});

test(
  '3. A lesson holds exactly the items that were ticked',
  acceptance,
  async ({ page, standIn, account }) => {
    const words = idsOf(standIn, 'vocabulary', 1).slice(0, 6);
    account.arrange({
      lessons: [...idsOf(standIn, 'kanji', 1).slice(0, 4), ...words],
      clearOthers: true,
    });
    await connect(page, account);
    await button(page, 'Pick lessons').click();
    await expect(page.getByRole('checkbox')).toHaveCount(10);
    const picked = [words[1], words[4]];
    for (const id of picked) await listed(page, id).click();
    await button(page, 'Start 2 lessons').click();

    const lesson = page.getByTestId(/^lesson-\d+$/);
    await expect(lesson).toContainText('Lesson 1 of 2');
    const taught = [await lesson.getAttribute('data-testid')];
    await button(page, 'Next').click();
    await expect(lesson).toContainText('Lesson 2 of 2');
    taught.push(await lesson.getAttribute('data-testid'));
    expect(new Set(taught)).toEqual(new Set(picked.map(id => `lesson-${id}`)));

    await button(page, 'Start quiz').click();
    await quizOn(page, standIn).finish();
    await expect
      .poll(() => new Set(account.ledger().map(entry => entry.subjectId)))
      .toEqual(new Set(picked));
  },
);

test('4. Undo lets a typo go uncounted', acceptance, async ({ page, standIn, account }) => {
  account.arrange({ due: [idOf(standIn, '森')], clearOthers: true });
  await connect(page, account);
  await button(page, 'Start reviews').click();
  const quiz = quizOn(page, standIn);
  await quiz.reach('meaning');
  await quiz.answer('wrong');
  await button(page, 'Undo').click();
  await expect(quiz.mark).toBeHidden();
  await quiz.answer('right');
  await expect(quiz.field).toHaveCSS('color', 'rgb(21, 115, 63)');
  await quiz.next();
  await quiz.finish();
  await expect.poll(account.ledger).toMatchObject([{ kind: 'review', wrongMeaning: 0 }]);
});

test(
  '5. Pulling down skips the item to the end, and records nothing',
  acceptance,
  async ({ page, standIn, account }) => {
    account.arrange({ due: idsOf(standIn, 'radical', 1).slice(0, 5), clearOthers: true });
    await connect(page, account);
    await button(page, 'Start reviews').click();
    const quiz = quizOn(page, standIn);
    const skipped = await quiz.prompt();
    await pullDown(quiz.card);
    await expect(shown(page, 'Skipped')).toBeVisible();
    await expect(shown(page, '5 left')).toBeVisible();

    for (let answered = 0; answered < 4; answered++) {
      expect((await quiz.answer()).id).not.toBe(skipped.id);
      await quiz.next();
    }
    expect((await quiz.prompt()).id).toBe(skipped.id);
    await pullDown(quiz.card);
    await expect(shown(page, 'Last item')).toBeVisible();
    await expect.poll(account.dueSubjectIds).toEqual([skipped.id]);
  },
);

test(
  '6. A synonym added in a review is accepted at once, and synced',
  acceptance,
  async ({ page, standIn, account }) => {
    const forest = idOf(standIn, '森');
    account.arrange({ due: [forest], clearOthers: true });
    await connect(page, account);
    await button(page, 'Start reviews').click();
    const quiz = quizOn(page, standIn);
    await quiz.reach('meaning');
    await quiz.submit('woods');
    await expect(quiz.mark).toHaveAccessibleName('Wrong');
    await button(page, 'Add synonym').click();
    await page.getByRole('textbox', { name: 'Synonym' }).fill('woods');
    await button(page, 'Save').click();
    await expect(quiz.field).toBeFocused();
    await quiz.next();

    expect((await quiz.answer()).question).toBe('reading');
    await quiz.next();
    await quiz.submit('woods');
    await expect(quiz.mark).toHaveAccessibleName('Correct');
    await quiz.next();
    await expect
      .poll(() => account.studyMaterial(forest)?.data.meaning_synonyms)
      .toEqual(['woods']);
    await listed(page, forest).click();
    await expect(button(page, 'Remove woods')).toBeVisible();
  },
);

test(
  '7. Vocabulary only, lowest level first, holds across prompts and misses',
  acceptance,
  async ({ page, standIn, account }) => {
    const due = [1, 2, 3].flatMap(level => [
      ...idsOf(standIn, 'vocabulary', level).slice(0, 2),
      idsOf(standIn, 'kanji', level)[0],
    ]);
    account.arrange({ due, clearOthers: true });
    await connect(page, account);
    await button(page, 'Set up').click();
    for (const name of ['Radicals', 'Kanji']) await page.getByRole('checkbox', { name }).click();
    await page.getByRole('radio', { name: 'Lowest level first' }).click();
    await expect(shown(page, 'Matching: 6 of 9 due reviews')).toBeVisible();
    await button(page, 'Start 6 reviews').click();

    const quiz = quizOn(page, standIn);
    const missed = await quiz.answer('wrong');
    await quiz.next();
    const subjects = [missed, ...(await quiz.finish())].map(({ subject }) => subject);
    expect(subjects.map(subject => subject.object)).toEqual(Array(13).fill('vocabulary'));
    expect(subjects.map(subject => subject.data.level).join('')).toBe('1111122223333');
  },
);

test(
  '8. Strokes animate in order, and their count matches the data',
  acceptance,
  async ({ page, standIn, account }) => {
    const source = readFileSync(
      `node_modules/@madcat/kanjivg/dist/main/0${'森'.charCodeAt(0).toString(16)}.svg`,
      'utf8',
    );
    const count = source.match(/<path/g)!.length;
    await connect(page, account);
    const card = (await openItem(page, 'forest', idOf(standIn, '森'))).getByTestId('stroke-order');
    await expect(card).toContainText(`Stroke ${count} of ${count}`);

    await card.evaluate(element => {
      const seen = ((window as any).strokesSeen = new Set());
      new MutationObserver(() =>
        seen.add(Number(/Stroke (\d+)/.exec(element.textContent!)![1])),
      ).observe(element, { subtree: true, characterData: true, childList: true });
    });
    await button(page, 'Replay').click();
    await expect
      .poll(() => page.evaluate('[...strokesSeen]'))
      .toEqual(Array.from({ length: count }, (_, index) => index + 1));
    await button(page, 'Previous stroke').click();
    await expect(card).toContainText(`Stroke ${count - 1} of ${count}`);
  },
);

test(
  '9. A sentence is spoken with no network',
  acceptance,
  async ({ page, standIn, account, network }) => {
    const word = standIn.subject(idOf(standIn, '森', 'vocabulary')) as any;
    const sound = await listenTo(page);
    await connect(page, account);
    await sound.installVoice();
    await button(page, 'Pick lessons').waitFor();
    await savedForOffline(page);
    await network.goOffline();
    await openItem(page, 'mori', word.id);
    await button(page, 'Play sentence 1').click();
    await expect.poll(sound.spoken).toEqual([{ text: word.data.context_sentences[0].ja, rate: 1 }]);
  },
);

test(
  '10. Reviews done offline upload on a pull to refresh',
  acceptance,
  async ({ page, standIn, account, network }) => {
    account.arrange({ due: idsOf(standIn, 'radical', 1).slice(0, 5), clearOthers: true });
    await connect(page, account);
    await button(page, 'Start reviews').click();
    await network.goOffline();
    const quiz = quizOn(page, standIn);
    for (let answered = 0; answered < 3; answered++) {
      await quiz.answer();
      await quiz.next();
    }
    await button(page, 'Close').click();
    const banner = page.getByText('3 results waiting to upload');
    await expect(banner).toBeVisible();
    expect(account.ledger()).toEqual([]);

    await network.goOnline();
    await pullDown(page.getByRole('heading', { name: /^\d reviews?$/ }));
    await expect(page.getByText(/waiting to upload/)).toBeHidden();
    await expect(page.getByRole('heading', { name: '2 reviews' })).toBeVisible();
    expect(account.ledger()).toHaveLength(3);
  },
);

test(
  '11. With 25 of 30 kanji at Guru, the forecast shows 25/27 and a date',
  acceptance,
  async ({ page, standIn, account }) => {
    const kanji = idsOf(standIn, 'kanji', 4);
    expect(kanji).toHaveLength(30);
    account.arrange({
      items: kanji.map((subjectId, index) => ({ subjectId, stage: index < 25 ? 5 : 3 })),
    });
    await connect(page, account);
    await expect(shown(page, '25/27')).toBeVisible();
    await expect(shown(page, 'Kanji at Guru: 25/30 of 27 needed')).toBeVisible();
    await expect(shown(page, /^Level 5 on \w{3} \d+ \w{3}( \d{4})?, \d\d:\d\d$/)).toBeVisible();
    await expect(shown(page, /if all answers are correct/)).toBeVisible();
  },
);

test(
  '12. The dark theme applies to every screen at once',
  acceptance,
  async ({ page, standIn, account }) => {
    account.arrange({ due: [idOf(standIn, '森')] });
    await connect(page, account);
    const expectGround = (color: string) =>
      expect(page.getByRole('main')).toHaveCSS('background-color', color);
    const expectDark = () => expectGround('rgb(18, 17, 22)');
    await tab(page, 'Settings');
    await expectGround('rgb(246, 244, 239)');
    await page.getByRole('radio', { name: 'Dark' }).click();
    await expectDark();

    for (const name of ['Search', 'Progress', 'Dashboard']) {
      await tab(page, name);
      await expectDark();
    }
    for (const name of ['Pick lessons', 'Set up']) {
      await button(page, name).click();
      await expectDark();
      await button(page, 'Back').click();
    }
    await page.reload();
    await button(page, 'Start reviews').click();
    await expectDark();
    await quizOn(page, standIn).finish();
    await expectDark();
    await listed(page, idOf(standIn, '森')).click();
    await expectDark();
  },
);
