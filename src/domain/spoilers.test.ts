import { aSubject } from '../../testing/subjects';
import { mentionsReading } from './spoilers';

const word = (characters: string, ...readings: string[]) => aSubject({ characters, readings });

test.each([
  ['a marked reading', 'Ask for <reading>more</reading>.', word('森', 'もり')],
  ['the reading in kana', 'Like もり, but smaller.', word('森', 'もり')],
  ['the reading in katakana', 'モリ', word('森', 'もり')],
  ['part of the reading', 'It starts as まい does.', word('毎年', 'まいとし')],
  ['the reading in romaji', 'Memento MORI.', word('森', 'もり')],
  ['a second reading', 'mainen', word('毎年', 'まいとし', 'まいねん')],
  ['romaji in pieces', 'mai-toshi', word('毎年', 'まいとし')],
  ['a name without its long vowels', 'I live in Tokyo.', word('東京', 'とうきょう')],
  ['a name with macrons', 'Tōkyō', word('東京', 'とうきょう')],
  ['an m for ん', 'The Asahi Shimbun', word('新聞', 'しんぶん')],
])('%s gives the reading away', (_case, text, subject) => {
  expect(mentionsReading(text, subject)).toBe(true);
});

test.each([
  ['plain English', 'Three <radical>trees</radical> make a forest.', word('森', 'もり')],
  ['kana that the prompt shows', 'The く makes 歩く a verb.', word('歩く', 'あるく')],
  ['a short reading inside a word', 'The king of the kitchen.', word('木', 'き')],
])('%s does not', (_case, text, subject) => {
  expect(mentionsReading(text, subject)).toBe(false);
});
