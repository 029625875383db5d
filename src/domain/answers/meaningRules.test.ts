import { aSubject } from '../../../testing/subjects';
import { attemptsIn } from '../../../tools/grade/attemptsIn';
import { checkAnswer } from './checkAnswer';

const word = (meaning: string, more = {}) =>
  aSubject({ characters: null, meanings: [meaning], ...more });

/** The retry rule's name, or else the verdict. */
function outcome(subject, typed: string, others = [], more = {}) {
  const attempt = attemptsIn([subject, ...others])(subject, more.question ?? 'meaning', typed);
  const verdict = checkAnswer({ ...attempt, ...more });
  return verdict?.verdict === 'retry' ? verdict.rule : verdict?.verdict;
}

test.each([
  ['Forest', '  FOREST. '],
  ['Forest', 'ｆｏｒｅｓｔ'],
  ['Forest', '“for\u200best”!'],
  ['Forest\u00a0', 'forest'],
  ['To Eat', 'to\u3000 eat'],
  ["One's Own", 'one’s own'],
  ['One’s Own', 'ones own'],
  ["One's Own", 'one´s own'],
  ['Café', 'cafe'],
  ['Cafe', 'cafe\u0301'],
  ['T-Shirt', 't shirt'],
  ['T-Shirt', 'ｔーｓｈｉｒｔ'],
  ['Mt. Fuji', 'mt fuji'],
  ['A.M.', 'am'],
  ['Salt & Pepper', 'salt and pepper'],
  ['Counter (Books)', 'counter books'],
  ['10,000', '10000'],
  ['1000000', '1,000,000'],
  ['0.5', '.5'],
  ['1.5', '１。５'],
  ['-1', '−１'],
  ['1/2', '½'],
  ['20-Year-Old', '20 year old'],
  ['?', '？'],
  ['¥', '￥'],
  ['ラーメン', 'らーめん'],
  ['ガス', 'ｶﾞｽ'],
])('%s typed as %j is correct', (meaning, typed) => {
  expect(checkAnswer(attemptsIn([])(word(meaning), 'meaning', typed))).toEqual({
    verdict: 'correct',
    matched: meaning,
  });
});

test.each([
  ['Cat', 'cot', 'wrong'],
  ['Fire', 'fier', 'close'],
  ['Fire', 'fir', 'close'],
  ['Fire', 'fir3', 'close'],
  ['Water', 'wotor', 'wrong'],
  ['Forest', 'frst', 'close'],
  ['Forest', 'fst', 'wrong'],
  ['Mountain', 'montn', 'close'],
  ['Mountain', 'mntn', 'wrong'],
  ['TV', 't v', 'close'],
  ['2 Days', '2 dyas', 'close'],
  ['2 Days', '2days', 'close'],
  ['Two Days', 'twp days', 'close'],
  ['One Hundred Million', 'hundred million', 'close'],
])('tolerance goes by the expected length: %s typed as %s is %s', (meaning, typed, expected) => {
  expect(outcome(word(meaning), typed)).toBe(expected);
});

test.each([
  ['2 Days', '3 days'],
  ['2 Days', 'days'],
  ['Year 2011', 'year 2012'],
  ['10,000', '1,000'],
  ['1.5 Times', '15 times'],
  ['-10 Degrees', '10 degrees'],
  ['1/2 Price', '12 price'],
  ['12 Months', '1 2 months'],
  ['Two Days', '10 days'],
  ['Two Days', '3days'],
  ['Two Days', 'ten days'],
  ['Seventeen', 'seventy'],
  ['Both Sides', 'four sides'],
  ['Third Floor', 'first floor'],
  ['Two Hundred Thousand', 'hundred thousand'],
  ['Hundred Thousand', 'two hundred thousand'],
  ['Tens Of Millions', 'tens of trillions'],
  ['$5', '¥5'],
])('another number is wrong: %s typed as %s', (meaning, typed) => {
  expect(outcome(word(meaning), typed, [word(typed)])).toBe('wrong');
});

test('a number word one key from another is asked again, though no subject has it', () => {
  expect(outcome(word('Sixty'), 'sixth')).toBe('differentWord');
});

test('the whitelist and a new synonym are correct, and a meaning not accepted is not', () => {
  const forest = aSubject({
    meanings: ['Forest', { text: 'Jungle', primary: false, accepted: false }],
    whitelist: ['Grove'],
  });
  expect(outcome(forest, 'grove')).toBe('correct');
  expect(outcome(forest, 'woods')).toBe('wrong');
  expect(outcome(forest, 'woods', [], { synonyms: ['Woods'] })).toBe('correct');
  expect(outcome(forest, 'wodos', [], { synonyms: ['Woods'] })).toBe('close');
  expect(outcome(forest, 'jungle')).toBe('wrong');
});

describe('the blacklist', () => {
  const subject = word('Unintentionally', { blacklist: ['Intentionally'] });

  test.each(['intentionally', 'intentionaly', 'in tentionally'])('makes %s wrong', typed => {
    expect(outcome(subject, typed)).toBe('wrong');
    expect(outcome(subject, typed, [], { synonyms: ['intentionally'] })).toBe('wrong');
  });

  test('leaves a typo of the right meaning close', () => {
    expect(outcome(subject, 'unintentionaly')).toBe('close');
  });

  test('does not bar a meaning that differs from its entry by punctuation alone', () => {
    const sign = word('Re-Sign', { blacklist: ['Re Sign'] });
    expect(outcome(sign, 're-sign')).toBe('correct');
    expect(outcome(sign, 're sign')).toBe('wrong');
  });
});

test.each([
  ['Pair', 'Hair', 'differentWord'],
  ['To Warn', 'To Burn', 'differentWord'],
  ['News', 'New', 'differentWord'],
  ['Princess', 'Prince', 'differentWord'],
  ['Pair', 'Table', 'wrong'],
  ['$', '¥', 'wrong'],
  ['Shoe', 'Shoes', 'close'],
  ['Cities', 'City', 'wrong'],
  ['Countries', 'Country', 'close'],
  ['Woman', 'Women', 'close'],
  ['Every Day', 'Everyday', 'close'],
])('for %s, the meaning of another subject, %s, is %s', (meaning, other, expected) => {
  expect(outcome(word(meaning), other, [word(other)])).toBe(expected);
});

describe('a shake', () => {
  const horizon = aSubject({ type: 'radical', characters: '一', meanings: ['Horizon'] });
  const one = aSubject({ type: 'kanji', characters: '一', meanings: ['One'], readings: ['いち'] });
  const woman = aSubject({ characters: '女', meanings: ['Woman'], readings: ['おんな'] });
  const enter = aSubject({ characters: '入る', meanings: ['To Enter'], readings: ['はいる'] });
  const rest = aSubject({ type: 'kanji', characters: '休', meanings: ['Rest'] });
  const kore = aSubject({ type: 'kana_vocabulary', characters: 'これ', meanings: ['This'] });

  test.each([
    ['一', 'promptTypedBack', one],
    ['これ', 'promptTypedBack', kore],
    ['kore', 'readingForMeaning', kore],
    ['ichi', 'readingForMeaning', one],
    ['いち', 'readingForMeaning', one],
    ['onna', 'readingForMeaning', woman],
    ['womaん', 'notEnglish', woman],
    ['женщина', 'notEnglish', woman],
    ['...', 'notEnglish', woman],
    ['one', 'twinMeaning', horizon],
    ['horizon', 'twinMeaning', one],
    ['enter', 'verbWithoutTo', enter],
    ['to rest', 'kanjiWithTo', rest],
  ])('meets %s: %s', (typed, rule, subject) => {
    expect(outcome(subject, typed, [horizon, one])).toBe(rule);
  });

  test.each([
    ['leave', enter],
    ['to sleep', rest],
    ['to woman', woman],
    ['otoko', woman],
  ])('does not excuse %s', (typed, subject) => {
    expect(outcome(subject, typed)).toBe('wrong');
  });

  test('never meets a right answer that is also the reading', () => {
    expect(outcome(word('Sushi', { readings: ['すし'] }), 'sushi')).toBe('correct');
  });
});

describe('by ear', () => {
  const listening = { question: 'listening' };
  const chopsticks = aSubject({ characters: '箸', meanings: ['Chopsticks'], readings: ['はし'] });
  const bridge = aSubject({ characters: '橋', meanings: ['Bridge'], readings: ['はし'] });

  test('a homophone’s meaning is asked again, even if blacklisted', () => {
    const strict = { ...bridge, blacklist: ['Chopsticks'] };
    expect(outcome(bridge, 'chopsticks', [chopsticks], listening)).toBe('homophone');
    expect(outcome(strict, 'chopsticks', [chopsticks], listening)).toBe('homophone');
    expect(outcome(bridge, 'chopsticks', [chopsticks])).toBe('wrong');
  });

  test('the meaning of unseen characters is wrong', () => {
    const radical = aSubject({ type: 'radical', characters: '橋', meanings: ['Arch'] });
    expect(outcome(bridge, 'arch', [radical], listening)).toBe('wrong');
  });
});
