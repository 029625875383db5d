import type { Page } from '@playwright/test';
import type { StandIn } from '../stand-in/standIn';
import { connect, glimpse, savedForOffline, tab } from './support/actions';
import { violationsOn } from './support/axe';
import { sampleUpTo } from './support/courses';
import { expect, test } from './support/fixtures';
import { button, idOf, quizOn, shown } from './support/quiz';
import { listenTo } from './support/sound';

test.use({ course: sampleUpTo(4) });

async function openItem(page: Page, standIn: StandIn, characters: string, type?: string) {
  const id = idOf(standIn, characters, type);
  await tab(page, 'Search');
  await page.getByRole('textbox', { name: 'Search' }).fill(characters);
  await page.getByTestId(`subject-${id}`).filter({ visible: true }).click();
  return page.getByTestId(`item-${id}`);
}

test('a kanji shows its standing, and its strokes play, step and replay', async ({
  page,
  standIn,
  account,
}) => {
  const history = [{ wrongMeaning: 1, wrongReading: 0 }];
  account.arrange({ items: [{ subjectId: idOf(standIn, '森'), stage: 5, history }] });
  await connect(page, account);
  const item = await openItem(page, standIn, '森');
  await expect(item).toContainText('Guru 1 · review due now');
  await expect(item).toContainText('Meaning 50%');
  await expect(item).toContainText('Stroke 12 of 12');
  expect(await violationsOn(page)).toEqual([]);

  await button(page, 'Previous stroke').click();
  await expect(item).toContainText('Stroke 11 of 12');
  await glimpse(page, 'Stroke 2 of 12', () => button(page, 'Replay').click());

  await item.getByTestId(`subject-${idOf(standIn, '木', 'radical')}`).click();
  await expect(shown(page, 'Radical · Level 1')).toBeVisible();
});

test('synonyms and notes are edited in place, and typed text is not lost unasked', async ({
  page,
  standIn,
  account,
}) => {
  const id = idOf(standIn, '森');
  account.arrange({ due: [id] });
  account.setSynonyms(id, ['grove']);
  await connect(page, account);
  const item = await openItem(page, standIn, '森');

  await button(page, 'Add synonym').click();
  const field = page.getByRole('textbox', { name: 'Synonym' });
  await field.fill('GROVE');
  await field.press('Enter');
  await expect(shown(page, 'Already added.')).toBeVisible();
  await expect(field).toBeFocused();
  await field.fill('thicket');
  await field.press('Enter');
  await button(page, 'Remove grove').click();

  await button(page, 'Add note on the reading').click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('<b>Memento</b> mori');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(item).toContainText('<b>Memento</b> mori');
  await expect
    .poll(() => account.studyMaterial(id)?.data)
    .toMatchObject({ meaning_synonyms: ['thicket'], reading_note: '<b>Memento</b> mori' });
});

test('offline, a word fetched ahead plays, another voice says why not, and sentences speak', async ({
  page,
  standIn,
  account,
  network,
}) => {
  const id = idOf(standIn, '毎年', 'vocabulary');
  const { pronunciation_audios: audios, context_sentences: sentences } = standIn.subject(id)!
    .data as any;
  account.arrange({ due: [id], clearOthers: true });
  const sound = await listenTo(page);
  await page.goto('/');
  await savedForOffline(page);
  await connect(page, account);
  const cached = () => page.evaluate(async () => (await caches.open('recordings')).keys());
  await expect.poll(cached).toHaveLength(2);
  await network.goOffline();
  const item = await openItem(page, standIn, '毎年', 'vocabulary');

  await button(page, 'Play まいとし, High voice').click();
  await expect.poll(sound.played).toHaveLength(1);
  const [played] = await sound.played();
  expect(audios.find(({ url }: any) => url === played).metadata.pronunciation).toBe('まいとし');
  await button(page, 'Play まいとし, Low voice').click();
  await expect(item).toContainText('Audio unavailable offline');

  await button(page, 'Play sentence 1').click();
  await expect(item).toContainText('No Japanese voice on this device');
  await sound.installVoice();
  await button(page, 'Play sentence 1').click();
  await expect.poll(sound.spoken).toEqual([{ text: sentences[0].ja, rate: 1 }]);
  await expect(item).not.toContainText('No Japanese voice');
  await button(page, 'Back').click();
  await expect.poll(sound.speaking).toBe(false);
});

for (const [missed, covered, secret] of [
  ['reading', 'meaning', /forest|wood/i],
  ['meaning', 'reading', /もり|mori|Play /i],
] as const) {
  test(`after a missed ${missed}, details cover the ${covered} until asked`, async ({
    page,
    standIn,
    account,
  }) => {
    const id = idOf(standIn, '森', 'vocabulary');
    account.arrange({ due: [id], clearOthers: true });
    account.setSynonyms(id, ['woods', 'mori']);
    account.setNotes(id, { meaning: 'Read as もり', reading: 'More forest' });
    await connect(page, account);
    await button(page, 'Start reviews').click();
    const quiz = quizOn(page, standIn);
    await quiz.reach(missed);
    await quiz.answer('wrong');
    await button(page, 'Details').click();

    await expect(button(page, `Show ${covered}`)).toBeVisible();
    const everythingSaid = () => page.getByRole('main').ariaSnapshot();
    expect(await everythingSaid()).not.toMatch(secret);
    await button(page, `Show ${covered}`).click();
    await expect.poll(everythingSaid).toMatch(secret);
  });
}
