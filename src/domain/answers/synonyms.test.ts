import { aSubject } from '../../../testing/subjects';
import { synonymProblem, tidySynonym } from './synonyms';

const father = aSubject({ meanings: ['Father'], blacklist: ['Mother'] });
const eight = [...'abcdefgh'];

test('tidying keeps the learner’s spelling and drops stray spacing', () => {
  expect(tidySynonym(' Old\u200b\u00a0\n Man’s cafe\u0301 ')).toBe('Old Man’s café');
});

test.each([
  [' \u200b', [], /Type a synonym/],
  ['ＤＡＤ ', ['Dad'], /^Already added\.$/],
  ['a', eight, /^Already added\.$/],
  ['dad', eight, /8 synonyms/],
  ['mother!', [], /marks that meaning wrong/],
  ['a'.repeat(65), [], /can have 64 characters/],
  ['ち'.repeat(22), [], /count as two or three/],
])('%j beside %j is refused', (text, existing, message) => {
  expect(synonymProblem(text, father, existing)).toMatch(message);
});

test.each(['a'.repeat(64), 'ち'.repeat(21), '?', '100%', 'pa\ud800'])(
  '%j can be the eighth',
  text => {
    expect(synonymProblem(text, father, eight.slice(1))).toBeNull();
  },
);
