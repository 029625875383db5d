import type { Page } from '@playwright/test';
import { STROKE_BOX } from '../src/domain/strokes/measureStroke';
import { tracePath } from '../src/domain/strokes/tracePath';
import type { StandIn } from '../stand-in/standIn';
import { readKanjiVg } from '../tools/data/kanjivg';
import { connect, glimpse, savedForOffline, tab } from './support/actions';
import { violationsOn } from './support/axe';
import { sampleUpTo } from './support/courses';
import { expect, test } from './support/fixtures';
import { button, idOf, quizOn, shown } from './support/quiz';
import { listenTo } from './support/sound';

type Line = [x: number, y: number][];

test.use({
  course: sampleUpTo(2),
  viewport: { width: 360, height: 640 },
});

const radio = (page: Page, name: RegExp) => page.getByRole('radio', { name });
let kanjiVg: Map<string, string[]> | undefined;
const strokesOf = (character: string) =>
  (kanjiVg ??= new Map(readKanjiVg())).get(character)!.map(tracePath);
const burned = (ids: number[]) => ids.map(subjectId => ({ subjectId, stage: 9 }));
const expectAccessible = async (page: Page) => expect(await violationsOn(page)).toEqual([]);

async function draw(page: Page, lines: Line[], by: 'touch' | 'mouse') {
  const pad = page.getByTestId('writing-pad');
  // A trial waits until the pad has stopped moving.
  await pad.click({ trial: true });
  const box = (await pad.boundingBox())!;
  const cdp = await page.context().newCDPSession(page);
  for (const line of lines) {
    // Timed as a quick hand's, which a browser takes for a fling, however busy the computer is.
    const start = Date.now();
    const timeOf = (index: number) => (start + index * 8) / 1000;
    for (const [index, point] of line.entries()) {
      const x = box.x + (point[0] * box.width) / STROKE_BOX;
      const y = box.y + (point[1] * box.height) / STROKE_BOX;
      if (by === 'touch') {
        const type = index === 0 ? 'touchStart' : 'touchMove';
        await cdp.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: [{ x, y }],
          timestamp: timeOf(index),
        });
      } else {
        await page.mouse.move(x, y);
        if (index === 0) await page.mouse.down();
      }
    }
    if (by === 'mouse') await page.mouse.up();
    else
      await cdp.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp: timeOf(line.length),
      });
  }
  await cdp.detach();
}

async function practiseBurned(page: Page, way: RegExp) {
  await button(page, 'Practice').click();
  await radio(page, /^Burned items/).click();
  await radio(page, way).click();
  await button(page, 'Start practice').click();
}

function watchWrites(page: Page) {
  const writes: string[] = [];
  page.on('request', request => {
    if (!['GET', 'OPTIONS'].includes(request.method())) writes.push(request.url());
  });
  return writes;
}

async function askedKanji(page: Page, standIn: StandIn) {
  const { subject } = await quizOn(page, standIn).prompt();
  return { id: subject.id, strokes: strokesOf(subject.data.characters) };
}

test('a kanji is traced and then written from memory with a mouse', async ({
  page,
  standIn,
  account,
}) => {
  const id = idOf(standIn, '木');
  const strokes = strokesOf('木');
  await connect(page, account);
  await tab(page, 'Search');
  await page.getByRole('textbox', { name: 'Search' }).fill('木');
  await page.getByTestId(`subject-${id}`).filter({ visible: true }).click();
  await button(page, 'Write it').click();

  await draw(page, [...strokes, [[90, 20]]], 'mouse');
  await expect(page.getByLabel('Writing pad with a guide, 5 strokes drawn')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Take back a stroke').click();
  await button(page, 'Check').click();
  await button(page, 'Now from memory').click();

  await draw(page, strokes.with(1, strokes[1].toReversed()), 'mouse');
  await button(page, 'Check').click();
  await expect(shown(page, /^Stroke 2 was drawn backwards/)).toBeVisible();
  await expect(page.getByLabel('Your drawing, 4 strokes, with stroke 2 marked')).toBeVisible();
  await expectAccessible(page);
  await glimpse(page, 'The model, 4 strokes, with stroke 3 marked', () =>
    button(page, 'Replay').click(),
  );
  await expect(page.getByLabel('The model, 4 strokes, with stroke 2 marked')).toBeVisible();

  await button(page, 'Try again').click();
  await draw(page, strokes.slice(0, 2), 'mouse');
  await button(page, 'Clear').click();
  await draw(page, strokes, 'mouse');
  await button(page, 'Check').click();
  await expect(shown(page, 'Right, from memory.')).toBeVisible();
});

test('a lesson leads to writing and back, and the tap after a quick stroke counts', async ({
  page,
  standIn,
  account,
}) => {
  const id = idOf(standIn, '一');
  account.arrange({ lessons: [id], clearOthers: true });
  await connect(page, account);
  await button(page, 'Pick lessons').click();
  await button(page, 'Select all: level 1 kanji').click();
  await button(page, 'Start 1 lesson').click();
  await button(page, 'Write it').click();
  await draw(page, [[10, 25, 40, 55, 70, 85, 100].map(x => [x, 55])], 'touch');
  await button(page, 'Check').tap();
  await expect(shown(page, 'Well traced.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId(`lesson-${id}`)).toBeVisible();
});

test('a phone turned on its side keeps the ink, and shows the whole pad and its buttons', async ({
  page,
  standIn,
  account,
}) => {
  account.arrange({ items: burned([idOf(standIn, '木')]) });
  await connect(page, account);
  await practiseBurned(page, /^By writing/);
  await draw(page, strokesOf('木').slice(0, 2), 'touch');
  await page.setViewportSize({ width: 844, height: 390 });
  const pad = page.getByTestId('writing-pad');
  await expect.poll(async () => (await pad.boundingBox())?.x).toBeGreaterThan(422);
  await expect(page.getByLabel('Writing pad, 2 strokes drawn')).toBeVisible();
  for (const part of [pad, button(page, 'Check')])
    await expect(part).toBeInViewport({ ratio: 0.99 });
  expect((await pad.boundingBox())!.height).toBeGreaterThan(240);
});

test('a set is written by touch, offline, and a tracing does not count', async ({
  page,
  standIn,
  account,
  network,
}) => {
  account.arrange({ items: burned([idOf(standIn, '木'), idOf(standIn, '山')]) });
  await connect(page, account);
  await expect(shown(page, /^Synced /)).toBeVisible();
  await savedForOffline(page);
  await network.goOffline();
  await practiseBurned(page, /^By writing/);

  const first = await askedKanji(page, standIn);
  await expect(button(page, 'Check')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Skip')).toBeInViewport({ ratio: 1 });
  await draw(page, first.strokes.with(0, first.strokes[0].toReversed()), 'touch');
  await button(page, 'Check').tap();
  await expect(shown(page, /^Stroke 1 was drawn backwards/)).toBeVisible();
  await button(page, 'Next').tap();

  await button(page, 'Show guide').tap();
  const second = await askedKanji(page, standIn);
  await draw(page, second.strokes, 'touch');
  await button(page, 'Check').tap();
  await expect(shown(page, '0% correct · 2 left')).toBeVisible();
  await button(page, 'Now from memory').tap();

  for (const { strokes } of [second, first]) {
    await draw(page, strokes, 'touch');
    await button(page, 'Check').tap();
    await button(page, 'Next').tap();
  }
  await expect(shown(page, 'Practice: nothing was sent')).toBeVisible();
  await expect(shown(page, '66%')).toBeVisible();
  await button(page, 'Practise 1 miss').tap();
  await expect(radio(page, /^This session’s misses/)).toBeChecked();
});

test('a stroke neither scrolls nor skips, even when it leaves the pad', async ({
  page,
  standIn,
  account,
}) => {
  await page.setViewportSize({ width: 360, height: 440 });
  account.arrange({ items: burned([idOf(standIn, '木'), idOf(standIn, '山')]) });
  await connect(page, account);
  await practiseBurned(page, /^By writing/);
  const { id } = await askedKanji(page, standIn);
  const pad = page.getByTestId('writing-pad');
  const before = await pad.boundingBox();
  await expect(button(page, 'Skip')).not.toBeInViewport({ ratio: 1 });

  const upright = (x: number, ys: number[]): Line => ys.map(y => [x, y]);
  // The second strays up to the card, and is then pulled down it as a skip would be.
  const lines = [
    upright(30, [100, 80, 50, 20, 5]),
    upright(70, [10, -40, -100, -70, -30, 20, 100]),
  ];
  for (const line of lines) {
    await draw(page, [line], 'touch');
    expect(await pad.boundingBox()).toEqual(before);
  }
  await expect(page.getByLabel('Writing pad, 2 strokes drawn')).toBeVisible();
  await expect(page.getByTestId(`prompt-${id}-writing`)).toBeVisible();
});

test('words are practised by ear, then offline from those that are cached, with no write', async ({
  page,
  standIn,
  account,
  network,
}) => {
  const words = standIn
    .subjects()
    .filter(({ data }: any) => data.pronunciation_audios?.length > 0)
    .slice(0, 7)
    .map(({ id }) => id);
  account.arrange({ items: burned(words), clearOthers: true });
  for (const id of words) account.setSynonyms(id, ['my own word']);
  const sound = await listenTo(page);
  const writes = watchWrites(page);
  const quiz = quizOn(page, standIn);
  await connect(page, account);
  await savedForOffline(page);

  await button(page, 'Practice').click();
  await radio(page, /^Burned items/).click();
  await radio(page, /^By ear.*7$/).click();
  await page.getByRole('textbox', { name: 'Session size' }).fill('5');
  await expectAccessible(page);
  await button(page, 'Start practice').click();

  const { subject } = await quiz.prompt();
  await expect(quiz.card).not.toContainText(subject.data.characters);
  await expect.poll(sound.played).toHaveLength(1);
  expect(subject.data.pronunciation_audios.map(({ url }: any) => url)).toContain(
    (await sound.played())[0],
  );
  await quiz.answer();
  await button(page, 'Details').click();
  await expect(shown(page, 'Your synonyms: my own word')).toBeVisible();
  await expect(button(page, /^(Add|Remove|Edit) /)).toHaveCount(0);
  await quiz.next();
  const heard = [subject.id, ...(await quiz.finish()).map(({ id }) => id)];
  expect(heard).toHaveLength(5);

  await button(page, 'Back').click();
  await expect(radio(page, /^By ear/)).toBeChecked();
  await button(page, 'Back').click();
  await network.goOffline();
  await practiseBurned(page, /^By ear/);
  await expect(shown(page, '2 words left out: no recording just now')).toBeVisible();
  const offline = (await quiz.prompt()).subject;
  expect(heard).toContain(offline.id);
  await expect
    .poll(async () => (await sound.played()).at(-1))
    .toMatch(new RegExp(offline.data.pronunciation_audios.map(({ url }: any) => url).join('|')));
  expect(writes).toEqual([]);
});
