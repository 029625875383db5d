import fc from 'fast-check';
import { aSubject } from '../../../testing/subjects';
import { attemptsIn } from '../../../tools/grade/attemptsIn';
import { checkAnswer } from './checkAnswer';
import { diagnoseReading } from './diagnoseReading';
import { editDistance } from './editDistance';
import { answerKeys, meaningKey, readingKey } from './keys';

const QUESTIONS = ['meaning', 'reading', 'listening', 'reverse'] as const;
const RUNS = { seed: 1, numRuns: 500 };
const attemptAt = attemptsIn([]);
const holiday = aSubject({
  characters: '夏休み',
  meanings: ['Summer Holiday'],
  blacklist: ['Winter Holiday'],
  readings: ['なつやすみ'],
});
const textOf = (letters: string, maxLength = 10) =>
  fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength });

test.each(['', '  ', '\u3000\n', '\u200b'])('the empty answer %j gets no verdict', typed => {
  for (const question of QUESTIONS) {
    expect(checkAnswer(attemptAt(holiday, question, typed))).toBeNull();
  }
});

test.each(['a', 'ka ', 'あ', '1,000', ' -', '😀', 'e\u0301', '(.*', '\ud800'])(
  'a page of %j is judged, and does not pass',
  unit => {
    for (const question of QUESTIONS) {
      const attempt = attemptAt(holiday, question, unit.repeat(20_000));
      expect(checkAnswer(attempt)?.verdict).toMatch(/retry|wrong/);
      expect(diagnoseReading(attempt)).toBeNull();
    }
  },
);

test('any stored meaning is correct as it is stored', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), text => {
      fc.pre(meaningKey(text) !== '');
      const attempt = attemptAt(aSubject({ meanings: [text] }), 'meaning', text);
      expect(checkAnswer(attempt)).toEqual({ verdict: 'correct', matched: text });
    }),
    RUNS,
  );
});

test('whether an answer is correct never depends on its owners', () => {
  const [english, kana] = [textOf('ab', 2), textOf('かな', 2)];
  const subjects = fc
    .tuple(english, english, kana)
    .map(([meaning, barred, reading]) =>
      aSubject({ meanings: [meaning], blacklist: [barred], readings: [reading] }),
    );
  const typed = fc.oneof(english, kana);
  fc.assert(
    fc.property(fc.array(subjects), subjects, fc.constantFrom(...QUESTIONS), typed, (...args) => {
      const [others, subject, question, answer] = args;
      const attempt = attemptsIn(others)(subject, question, answer);
      const alone = checkAnswer({ ...attempt, owners: [] });
      expect(checkAnswer(attempt)?.verdict === 'correct').toBe(alone?.verdict === 'correct');
    }),
    RUNS,
  );
});

test('the fast paths give the same keys as the full ones', () => {
  fc.assert(
    fc.property(textOf('abcXYZ'), textOf('あかがぱっゃんゔー'), (english, kana) => {
      expect(meaningKey(` ${english}\u3000`)).toBe(meaningKey(english));
      expect(readingKey(` ${kana}`)).toBe(readingKey(kana));
    }),
    RUNS,
  );
});

test('a subject is found by its accepted answers, each once', () => {
  const marble = aSubject({
    meanings: ['Marble', { text: 'Bead', primary: false, accepted: false }],
    whitelist: ['marble', 'Glass-Ball', 'まーぶる'],
    blacklist: ['Stone'],
    readings: ['ビーだま', 'びーだま'],
  });
  expect(answerKeys(marble)).toEqual(['marble', 'glass ball', 'びーだま']);
});

test.each([
  ['fire', 'fier', 1],
  ['kitten', 'sitting', 3],
  ['ca', 'abc', 3],
  ['', 'abc', 3],
])('from %j to %j is %d edits', (from, to, distance) => {
  expect(editDistance(from, to)).toBe(distance);
});

test('a limit on the edit distance hides only what lies beyond it', () => {
  fc.assert(
    fc.property(textOf('abc'), textOf('abc'), fc.nat(4), (from, to, limit) => {
      const distance = editDistance(to, from);
      expect(editDistance(from, to, limit)).toBe(distance <= limit ? distance : Infinity);
    }),
    RUNS,
  );
});
