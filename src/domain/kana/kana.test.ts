import fc from 'fast-check';
import { finishKana } from './finishKana';
import { kanaAsTyped } from './kanaAsTyped';
import { kanaBeforeCaret } from './kanaBeforeCaret';

const keyByKey = (keys: string) => [...keys].reduce((field, key) => kanaAsTyped(field + key), '');

test.each([
  ['ippongi', 'いっぽんぎ'],
  ['ikkini', 'いっきに'],
  ['san', 'さん'],
  ['sann', 'さん'],
  ['さｎ', 'さん'],
  ['bi-dama', 'びーだま'],
  ['matcha', 'まっちゃ'],
  ['maccha', 'まっちゃ'],
  ['kotchi', 'こっち'],
  ['tsudzuku', 'つづく'],
  ['tuduku', 'つづく'],
  ['hanadi', 'はなぢ'],
  ["kin'en", 'きんえん'],
  ['kin’en', 'きんえん'],
  ['onnna', 'おんな'],
  ['onna', 'おんあ'],
  ['YAMA', 'やま'],
  ['ｙａｍａ', 'やま'],
  ['としょkan', 'としょかん'],
])('%s is %s, whether typed or pasted', (keys, kana) => {
  expect(finishKana(keys)).toBe(kana);
  expect(finishKana(keyByKey(keys))).toBe(kana);
});

test.each([
  ['toshok', 'としょk'],
  ['san', 'さn'],
  ['kony', 'こny'],
  ['matc', 'まtc'],
])('%s leaves its unfinished tail', (keys, field) => {
  expect(keyByKey(keys)).toBe(field);
});

test('a predictive keyboard that sends its whole word again doubles nothing', () => {
  const fields = ['ik', 'いkk', 'ikki', 'いっkin', 'いっきni', 'ikkini'].map(kanaAsTyped);
  expect(fields).toEqual(['いk', 'いkk', 'いっき', 'いっきn', 'いっきに', 'いっきに']);
});

test('typing inside a word converts there and keeps the caret', () => {
  expect(kanaBeforeCaret('かtな', 2)).toEqual({ text: 'かtな', caret: 2 });
  expect(kanaBeforeCaret('かtaな', 3)).toEqual({ text: 'かたな', caret: 2 });
  expect(kanaBeforeCaret('kaki', 2)).toEqual({ text: 'かki', caret: 1 });
});

test('an n inside a word waits for its vowel even where the caret is unknown', () => {
  expect(kanaAsTyped('さnか')).toBe('さnか');
  expect(kanaAsTyped('さnaか')).toBe('さなか');
  expect(finishKana('さnか')).toBe('さんか');
});

test('converting again changes nothing, and neither does converting after every key', () => {
  const keys = fc.string({ unit: fc.constantFrom(..."aiueokstnnhmyrwgzdbpcjfxlvqN-' かんッｎ") });
  fc.assert(
    fc.property(keys, text => {
      const once = kanaAsTyped(text);
      expect(kanaAsTyped(once)).toBe(once);
      expect(keyByKey(text)).toBe(once);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
