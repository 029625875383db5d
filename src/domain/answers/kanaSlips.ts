// Slips of the keyboard. Each function compares a typed reading key with an expected one.
import { editDistance } from './editDistance';

const LARGE: Record<string, string> = { ゃ: 'や', ゅ: 'ゆ', ょ: 'よ' };

function differsOnlyBy(
  typed: string,
  expected: string,
  isSlip: (given: string, wanted: string) => boolean,
): boolean {
  return (
    typed.length === expected.length &&
    [...expected].every((wanted, at) => typed[at] === wanted || isSlip(typed.charAt(at), wanted))
  );
}

/** じゆう for じゅう */
export function enlargesKana(typed: string, expected: string): boolean {
  return differsOnlyBy(typed, expected, (given, wanted) => given === LARGE[wanted]);
}

/** びいだま for びーだま */
export function spellsOutLongMark(typed: string, expected: string): boolean {
  return differsOnlyBy(
    typed,
    expected,
    (given, wanted) => wanted === 'ー' && 'あいうえお'.includes(given),
  );
}

/** What one, two and three presses of n give before a vowel or a y. */
const N_PRESSES = [
  ['な', 'んあ', 'んな'],
  ['に', 'んい', 'んに'],
  ['ぬ', 'んう', 'んぬ'],
  ['ね', 'んえ', 'んね'],
  ['の', 'んお', 'んの'],
  ['にゃ', 'んや', 'んにゃ'],
  ['にゅ', 'んゆ', 'んにゅ'],
  ['にょ', 'んよ', 'んにょ'],
] as const;

const N_SLIPS = N_PRESSES.flatMap(([one, two, three]): [string, string][] => [
  [one, two],
  [two, one],
  [two, three],
  [three, two],
]);

/** こにゃ for こんや, おんあ for おんな. Leaving ん out altogether, as in か for かん, is no slip. */
export function miscountsN(typed: string, expected: string): boolean {
  const matchesFrom = (given: number, wanted: number): boolean => {
    if (wanted === expected.length) return given === typed.length;
    if (typed[given] === expected[wanted] && matchesFrom(given + 1, wanted + 1)) return true;
    return N_SLIPS.some(
      ([slip, meant]) =>
        typed.startsWith(slip, given) &&
        expected.startsWith(meant, wanted) &&
        matchesFrom(given + slip.length, wanted + meant.length),
    );
  };
  return typed !== expected && matchesFrom(0, 0);
}

// ヶ, as in 一ヶ月, looks like kana but does not show its sound.
const KANA_RUN = /([ぁ-ゔー]+)/;

/** なつやすむ for 夏休み: every kanji is read rightly, and the kana on the card are miscopied. */
export function miscopiesShownKana(typed: string, expected: string, characters: string): boolean {
  // Splitting on a group leaves the kana at the odd places.
  const runs = characters.split(KANA_RUN);
  const shown = runs.filter((_, at) => at % 2 === 1).join('');
  const allowance = Math.max(1, Math.floor(shown.length / 2));
  if (!shown || editDistance(typed, expected, allowance) === Infinity) return false;

  const pattern = (parts: string[]) => new RegExp(`^${parts.join('')}$`);
  const kanaAsShown = pattern(runs.map((run, at) => (at % 2 === 1 ? run : run ? '(.+)' : '()')));
  const kanjiReadings = kanaAsShown.exec(expected)?.slice(1);
  // With the shown kana all in place, as in みせる for 見る, it is a kanji that was misread.
  if (!kanjiReadings || kanaAsShown.test(typed)) return false;
  return pattern([kanjiReadings.map(part => part.replace(/[^ぁ-ゖー]/g, '.')).join('.*')]).test(
    typed,
  );
}
