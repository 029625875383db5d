import { aSubject } from '../../../testing/subjects';
import { attemptsIn } from '../../../tools/grade/attemptsIn';
import { checkAnswer } from './checkAnswer';

const word = (characters: string, ...readings: string[]) => aSubject({ characters, readings });

const check = (subject, typed: string, others = [], question = 'reading') =>
  checkAnswer(attemptsIn([subject, ...others])(subject, question, typed));

/** The retry rule's name, or else the verdict. */
const outcome = (...args) => check(...args).rule ?? check(...args).verdict;

const person = aSubject({
  type: 'kanji',
  characters: '人',
  readings: ['にん', 'じん', { text: 'ひと', type: 'kunyomi', primary: false, accepted: false }],
});

test.each([
  ['ビーだま', 'bi-dama'],
  ['ビーだま', 'ﾋﾞｰﾀﾞﾏ'],
  ['ページ', 'ぺーじ'],
  ['いっぽんぎ', 'ippongi'],
  ['さん', 'san'],
  ['さん', 'SAN '],
  ['さん', 'さｎ'],
  ['さん', 'サn'],
  ['さん', ' さ ん。'],
  ['べん', '〜べん'],
  ['がく', 'か゛く'],
  ['がく', 'か\u3099く'],
  ['っぽい', 'ppoi'],
])('%s typed as %j is correct', (reading, typed) => {
  expect(check(word('字', reading), typed)).toEqual({ verdict: 'correct', matched: reading });
});

test('every accepted reading is correct, and is named so that its recording can play', () => {
  expect(check(person, 'jin')).toEqual({ verdict: 'correct', matched: 'じん' });
  expect(check(word('毎年', 'まいねん', 'まいとし'), 'まいとし').matched).toBe('まいとし');
});

test('a kanji’s other type of reading is asked again, naming the type wanted', () => {
  expect(check(person, 'ひと')).toEqual({
    verdict: 'retry',
    rule: 'otherReading',
    reason: 'We want the other reading',
    hint: 'on’yomi',
  });
});

test('a word given its kanji’s reading is asked again only if it is that kanji alone', () => {
  expect(outcome(word('人', 'ひと'), 'じん', [person])).toBe('twinReading');
  expect(outcome(word('人々', 'ひとびと'), 'じん', [person])).toBe('wrong');
  expect(outcome(word('人', 'ひと'), 'じん', [person], 'reverse')).toBe('wrong');
});

test('the meaning’s keystrokes are asked again, but a synonym in kana excuses nothing', () => {
  const rain = aSubject({ meanings: ['Rain'], whitelist: ['れいん'], readings: ['あめ'] });
  expect(outcome(rain, 'らいn')).toBe('meaningForReading');
  expect(outcome(rain, 'れいん')).toBe('wrong');
});

test.each([
  ['山', 'やま', 'やまk', 'notKana'],
  ['山', 'やま', '山', 'notKana'],
  ['山', 'やま', '?', 'notKana'],
  ['東京', 'とうきょう', 'tōkyō', 'notKana'],
  ['入', 'にゅう', 'にゆう', 'largeKana'],
  ['美容', 'びよう', 'びょう', 'wrong'],
  ['女', 'おんな', 'onna', 'countOfN'],
  ['今夜', 'こんや', 'こにゃ', 'countOfN'],
  ['禁煙', 'きんえん', 'kinen', 'countOfN'],
  ['禁煙', 'きんえん', 'kinnnen', 'countOfN'],
  ['記念', 'きねん', 'kinnen', 'countOfN'],
  ['侵入', 'しんにゅう', 'shinnyuu', 'countOfN'],
  ['間', 'かん', 'か', 'wrong'],
  ['時間', 'じかん', 'じんかん', 'wrong'],
  ['ビー玉', 'びーだま', 'びいだま', 'vowelForLongMark'],
  ['学校', 'がっこう', 'がっこー', 'wrong'],
  ['学校', 'がっこう', 'がこう', 'wrong'],
  ['山', 'やま', 'んやま', 'impossibleKana'],
  ['山', 'やま', 'ゃま', 'impossibleKana'],
  ['三', 'さん', 'sannn', 'impossibleKana'],
  ['山', 'やま', 'やっあ', 'impossibleKana'],
  ['〜っ放し', 'っぱなし', 'っぽうし', 'wrong'],
  ['夏休み', 'なつやすみ', 'なつやすむ', 'slipInShownKana'],
  ['夏休み', 'なつやすみ', 'なつやす', 'slipInShownKana'],
  ['夏休み', 'なつやすみ', 'なつやつみ', 'wrong'],
  ['夏休み', 'なつやすみ', 'なつやつむ', 'wrong'],
  ['お金', 'おかね', 'あかね', 'slipInShownKana'],
  ['思い出す', 'おもいだす', 'おもうだす', 'slipInShownKana'],
  ['思い出す', 'おもいだす', 'おもいです', 'wrong'],
  ['アメリカ人', 'あめりかじん', 'あめるかじん', 'slipInShownKana'],
  ['アメリカ人', 'あめりかじん', 'あめりかにん', 'wrong'],
  ['見る', 'みる', 'みせる', 'wrong'],
  ['大きい', 'おおきい', 'おきい', 'wrong'],
  ['一ヶ月', 'いっかげつ', 'いっけげつ', 'wrong'],
])('%s (%s) typed as %s is %s', (characters, reading, typed, expected) => {
  expect(outcome(word(characters, reading), typed)).toBe(expected);
});

describe('from the English', () => {
  const eat = aSubject({ characters: '食べる', meanings: ['To Eat'], readings: ['たべる'] });
  const gobble = aSubject({ characters: '食う', meanings: ['To Eat'], readings: ['くう'] });

  test('another word of that meaning is asked again, if it has been learned', () => {
    expect(outcome(eat, 'くう', [gobble], 'reverse')).toBe('wordOfSameMeaning');
    expect(outcome(eat, 'くう', [gobble])).toBe('wrong');
    const attempt = attemptsIn([])(eat, 'reverse', 'くう');
    const owners = [{ subject: gobble, learned: false }];
    expect(checkAnswer({ ...attempt, owners })).toEqual({ verdict: 'wrong' });
  });

  test('no kana are shown, so a slip in them is wrong', () => {
    expect(outcome(eat, 'たべた', [], 'reverse')).toBe('wrong');
  });

  test('a kana-only word is its own reading', () => {
    const kore = aSubject({ type: 'kana_vocabulary', characters: 'これ' });
    expect(outcome(kore, 'kore', [], 'reverse')).toBe('correct');
  });
});
