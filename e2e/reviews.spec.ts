import type { Page } from '@playwright/test';
import type { Account, StandIn } from '../stand-in/standIn';
import { connect, inAnInstant, tab } from './support/actions';
import { sampleUpTo } from './support/courses';
import { expect, test } from './support/fixtures';
import { button, idOf, quizOn, shown } from './support/quiz';

const RADICALS = [1, 2, 3];
const WORD = 9;

interface Scene {
  page: Page;
  standIn: StandIn;
  account: Account;
}

async function review({ page, standIn, account }: Scene, due: number[], setting?: string) {
  account.arrange({ due, clearOthers: true });
  await connect(page, account);
  if (setting) {
    await tab(page, 'Settings');
    await page.getByRole('switch', { name: setting }).click();
    await tab(page, 'Dashboard');
  }
  await button(page, 'Start reviews').click();
  return quizOn(page, standIn);
}

const missesSent = (account: Account) =>
  account.ledger().reduce((sum, entry: any) => sum + entry.wrongMeaning + entry.wrongReading, 0);

test('a session runs from the keyboard alone, and Summary shows the new stages', async ({
  page,
  standIn,
  account,
}) => {
  const quiz = await review({ page, standIn, account }, RADICALS);
  await expect(quiz.field).toBeFocused();
  await page.keyboard.type('quizzical\n');
  await expect(quiz.mark).toHaveAccessibleName('Wrong');
  await page.keyboard.press('Enter');
  await expect(quiz.mark).toBeHidden();
  await expect(shown(page, '0% correct · 3 left')).toBeVisible();
  await expect(quiz.field).toBeFocused();

  await page.keyboard.type('<');
  await expect(shown(page, '3 left')).toBeVisible();
  await page.keyboard.type('>');
  await expect(shown(page, 'Skipped')).toBeVisible();
  const missed = await quiz.answer('wrong');
  await page.keyboard.type('?');
  await expect(shown(page, missed.right)).toBeVisible();
  await page.keyboard.type('#');
  await expect(shown(page, '0% correct · 1 left')).toBeVisible();
  await quiz.next();
  await quiz.finish();

  await expect(page.getByTestId(`subject-${missed.id}`)).toContainText('Apprentice 1');
  expect(account.ledger()).toMatchObject([{ subjectId: missed.id, wrongMeaning: 1 }]);
});

test('letters always type, and a shortcut’s mark does too inside an answer', async ({
  page,
  standIn,
  account,
}) => {
  const quiz = await review({ page, standIn, account }, RADICALS);
  await quiz.field.pressSequentially('usdw?>');
  await expect(quiz.field).toHaveValue('usdw?>');
});

test('romaji becomes kana at the caret, and waits for a composing keyboard', async ({
  page,
  standIn,
  account,
}) => {
  const quiz = await review({ page, standIn, account }, [WORD]);
  await quiz.reach('reading');
  await expect(quiz.field).toHaveAttribute('lang', 'ja');
  await expect(quiz.card.locator('[lang=ja]')).toBeVisible();

  await quiz.field.pressSequentially('kana');
  await quiz.field.press('ArrowLeft');
  await page.keyboard.type('ta');
  await expect(quiz.field).toHaveValue('かたな');

  await quiz.field.clear();
  const keyboard = await page.context().newCDPSession(page);
  for (let length = 1; length <= 6; length++) {
    const text = 'ikkini'.slice(0, length);
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: length,
      selectionEnd: length,
    });
  }
  await keyboard.send('Input.insertText', { text: 'ikkini' });
  await expect(quiz.field).toHaveValue('いっきに');
});

test('with the Japanese-keyboard option, romaji is converted only on submit', async ({
  page,
  standIn,
  account,
}) => {
  const quiz = await review({ page, standIn, account }, [WORD], 'Japanese keyboard');
  await quiz.reach('reading');
  await quiz.field.pressSequentially('nupe');
  await expect(quiz.field).toHaveValue('nupe');
  await quiz.field.press('Enter');
  await expect(quiz.field).toHaveValue('ぬぺ');
});

test('after a missed reading, the meaning stays covered until asked for', async ({
  page,
  standIn,
  account,
}) => {
  const quiz = await review({ page, standIn, account }, [WORD]);
  await quiz.reach('reading');
  const { subject, right } = await quiz.answer('wrong');
  const meaning = new RegExp(subject.data.meanings[0].meaning, 'i');
  await button(page, 'Details').click();
  await expect(shown(page, right)).toBeVisible();
  expect(await page.getByRole('main').ariaSnapshot()).not.toMatch(meaning);
  await button(page, 'Show meaning').click();
  await expect(page.getByRole('main')).toContainText(meaning);
});

test('a near miss shows the spelling, and can be counted as wrong', async ({
  page,
  standIn,
  account,
}) => {
  const quiz = await review({ page, standIn, account }, [1]);
  const { right } = await quiz.prompt();
  await quiz.submit(`${right}x`);
  await expect(page.getByRole('alert')).toContainText(right);
  await button(page, 'Count as wrong').click();
  await expect(quiz.mark).toHaveAccessibleName('Wrong');
  await quiz.next();
  await quiz.finish();
  await expect.poll(() => missesSent(account)).toBe(1);
});

test('a double tap on the button marks once, and leaves the mark in view', async ({
  page,
  standIn,
  account,
}) => {
  const quiz = await review({ page, standIn, account }, RADICALS);
  await quiz.field.fill('quizzical');
  const { right } = await quiz.prompt();
  await inAnInstant(page, async () => {
    await button(page, 'Submit').click();
    await button(page, 'Next').click();
  });
  await page.keyboard.type('?');
  await expect(shown(page, right)).toBeVisible();
  await expect(quiz.mark).toHaveAccessibleName('Wrong');
  await expect(quiz.field).toBeFocused();
});

test('a double tap on Skip skips one card', async ({ page, standIn, account }) => {
  const quiz = await review({ page, standIn, account }, [1, 2]);
  const { id } = await quiz.prompt();
  await inAnInstant(page, () => button(page, 'Skip').dblclick({ delay: 20 }));
  await shown(page, 'Skipped').waitFor();
  expect((await quiz.answer()).id).not.toBe(id);
});

test('a note being typed in a review outlasts turning the device', async ({
  page,
  standIn,
  account,
}) => {
  const quiz = await review({ page, standIn, account }, RADICALS);
  const { id } = await quiz.answer();
  await button(page, 'Details').click();
  await button(page, 'Add note on the meaning').click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('flat as a table');
  await page.setViewportSize({ width: 844, height: 390 });
  await button(page, 'Save').click();
  await expect.poll(() => account.studyMaterial(id)?.data.meaning_note).toBe('flat as a table');
});

test('a long answer is all in view on a small phone', async ({ page, standIn, account }) => {
  const quiz = await review({ page, standIn, account }, RADICALS);
  await page.setViewportSize({ width: 360, height: 640 });
  await quiz.field.fill('to be in time for a train');
  await expect
    .poll(() => quiz.field.evaluate(field => field.scrollWidth - field.clientWidth))
    .toBe(0);
});

test('with the keyboard up on a small phone, the prompt, the field and Undo are in view', async ({
  page,
  standIn,
  account,
}) => {
  const quiz = await review({ page, standIn, account }, RADICALS);
  await page.setViewportSize({ width: 360, height: 640 - 300 });
  await quiz.answer('wrong');
  for (const part of [quiz.card, quiz.field, button(page, 'Undo')])
    await expect(part).toBeInViewport({ ratio: 1 });
});

test('it can move on by itself after an exactly right answer', async ({
  page,
  standIn,
  account,
}) => {
  const quiz = await review({ page, standIn, account }, RADICALS, 'Move on');
  const { id, right } = await quiz.prompt();
  await quiz.submit(right);
  await expect(page.getByTestId(`prompt-${id}-meaning`)).toBeHidden();
});

test('a self-graded review reveals the answer and takes the learner’s word', async ({
  page,
  standIn,
  account,
}) => {
  const quiz = await review({ page, standIn, account }, [1], 'Self-graded');
  await button(page, 'Show answer').click();
  await expect(shown(page, (await quiz.prompt()).right)).toBeVisible();
  await button(page, 'I was wrong').click();
  await expect(button(page, 'Show answer')).toBeVisible();
  await expect(button(page, 'Undo')).toBeVisible();
  // The second press of a pair must not grade an answer that has not been read.
  await inAnInstant(page, async () => {
    await page.keyboard.press('Enter');
    await button(page, 'I was right').waitFor();
    await page.keyboard.press('Enter');
  });
  for (const name of ['I was wrong', 'Show answer', 'I was right'])
    await button(page, name).click();
  await expect.poll(() => missesSent(account)).toBe(2);
});

test.describe('on the sample course', () => {
  test.use({ course: sampleUpTo(4) });

  test('a mix-up is named, compared on request, and remembered on the item’s page', async ({
    page,
    standIn,
    account,
  }) => {
    const [rest, body] = [idOf(standIn, '休'), idOf(standIn, '体')];
    account.arrange({ items: [{ subjectId: body, stage: 9 }] });
    const quiz = await review({ page, standIn, account }, [rest]);
    await quiz.reach('meaning');
    await quiz.submit('body');
    await expect(shown(page, '“Body” is 体')).toBeVisible();
    await expect(page.getByRole('main')).not.toContainText('Rest');
    await button(page, 'Compare').click();
    await expect(shown(page, 'Rest')).toBeVisible();

    await quiz.next();
    await quiz.finish();
    await page.getByTestId(`subject-${rest}`).filter({ visible: true }).click();
    await expect(page.getByRole('main')).toContainText('You answered “body” once');
  });

  test('a kanji’s other reading shakes the card and counts for nothing', async ({
    page,
    standIn,
    account,
  }) => {
    const quiz = await review({ page, standIn, account }, [idOf(standIn, '一')]);
    await quiz.reach('reading');
    const header = await shown(page, /left$/).textContent();
    await quiz.submit('hito');
    await expect(page.getByRole('alert')).toContainText('We want the other reading');
    await expect(shown(page, header!)).toBeVisible();
    await expect(quiz.mark).toBeHidden();
  });
});

test('keys pressed between Enter and the next card are not lost', async ({
  page,
  standIn,
  account,
}) => {
  const quiz = await review({ page, standIn, account }, [WORD]);
  await quiz.reach('meaning');
  // A slow disk: the next card waits until the answer is saved.
  const release = await page.evaluateHandle(() => {
    const { postMessage } = MessagePort.prototype;
    const held: (() => void)[] = [];
    MessagePort.prototype.postMessage = function (...args: [any]) {
      const send = () => postMessage.apply(this, args);
      if (args[0]?.path?.includes('transact')) held.push(send);
      else send();
    };
    return () => {
      MessagePort.prototype.postMessage = postMessage;
      held.forEach(send => send());
    };
  });
  await quiz.answer();
  await page.keyboard.type('\n\nkaw');
  await expect(quiz.mark).toBeVisible();
  await release.evaluate(call => call());
  await expect(quiz.mark).toBeHidden();
  await page.keyboard.type('a');
  await expect(quiz.field).toHaveValue('かわ');
});

test.describe('on a small phone with hundreds due', () => {
  test.use({
    viewport: { width: 360, height: 640 },
    course: sampleUpTo(5),
    accountOptions: { preset: 'demo', due: 200 },
  });

  test('the score keeps to one line, clear of the words beside it', async ({
    page,
    standIn,
    account,
  }) => {
    const quiz = quizOn(page, standIn);
    const boxOf = async (text: string | RegExp) => (await shown(page, text).boundingBox())!;
    await connect(page, account);
    await button(page, 'Start reviews').click();
    const line = (await boxOf(/^\d{3} left$/)).height;
    await quiz.answer();
    await quiz.next();
    await quiz.answer('wrong');
    await quiz.next();
    expect((await boxOf(/^50% correct · \d{3} left$/)).height).toBe(line);

    await button(page, 'Wrap up').click();
    const wordsStart = await shown(page, 'Wrapping up').evaluate(text => {
      const range = document.createRange();
      range.selectNodeContents(text);
      return range.getBoundingClientRect().left;
    });
    const score = await boxOf(/^50% correct · \d left$/);
    expect(wordsStart - (score.x + score.width)).toBeGreaterThanOrEqual(8);
  });
});
