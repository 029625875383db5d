import { aSubject } from '../../../testing/subjects';
import { attemptsIn } from '../../../tools/grade/attemptsIn';
import { compareSubjects, findMixUp } from './mixUp';

const [STEP, HAND, TEMPLE, SUN] = [1, 2, 3, 4];
const kanji = (characters: string, meaning: string, componentIds: number[], more = {}) =>
  aSubject({ type: 'kanji', characters, meanings: [meaning], componentIds, ...more });

const hold = kanji('持', 'Hold', [HAND, TEMPLE], { readings: ['じ'] });
const time = kanji('時', 'Time', [SUN, TEMPLE], { readings: ['じ'] });
const letter = kanji('字', 'Letter', [8, 9], { readings: ['じ'] });
const wait = kanji('待', 'Wait', [STEP, TEMPLE], { lookAlikeIds: [hold.id] });
const toWait = aSubject({ characters: '待つ', meanings: ['To Wait'], componentIds: [wait.id] });
const toHold = aSubject({ characters: '持つ', meanings: ['To Hold'], componentIds: [hold.id] });
const attemptAt = attemptsIn([letter, time, hold, wait, toWait, toHold]);
const NO_HISTORY = new Map();

test('a look-alike outranks a kanji that only shares a radical', () => {
  expect(findMixUp(attemptAt(wait, 'reading', 'じ'), NO_HISTORY)).toBe(hold);
  expect(findMixUp(attemptAt(wait, 'meaning', 'time'), NO_HISTORY)).toBe(time);
});

test('a mix-up that keeps happening outranks a look-alike', () => {
  expect(findMixUp(attemptAt(wait, 'reading', 'じ'), new Map([[time.id, 4]]))).toBe(time);
});

test('words are mixed up when their kanji look alike, or when they sound the same', () => {
  expect(findMixUp(attemptAt(toWait, 'meaning', 'to hold'), NO_HISTORY)).toBe(toHold);
  const bridge = aSubject({ characters: '橋', meanings: ['Bridge'], readings: ['はし'] });
  const edge = aSubject({ characters: '端', meanings: ['Edge'], readings: ['はし'] });
  expect(findMixUp(attemptsIn([edge])(bridge, 'meaning', 'edge'), NO_HISTORY)).toBe(edge);
});

test('an unrelated or unlearned item is never named', () => {
  expect(findMixUp(attemptAt(wait, 'meaning', 'letter'), NO_HISTORY)).toBeNull();
  const owners = [{ subject: hold, learned: false }];
  expect(findMixUp({ ...attemptAt(wait, 'meaning', 'hold'), owners }, NO_HISTORY)).toBeNull();
});

test('kanji compare by their radicals, and words by their characters', () => {
  const parts = (different, shared) => [
    { part: different, shared: false },
    { part: shared, shared: true },
  ];
  expect(compareSubjects(wait, hold)).toEqual({
    by: 'components',
    asked: parts(STEP, TEMPLE),
    answered: parts(HAND, TEMPLE),
  });
  expect(compareSubjects(toWait, toHold)).toEqual({
    by: 'characters',
    asked: parts('待', 'つ'),
    answered: parts('持', 'つ'),
  });
});
