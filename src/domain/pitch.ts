export interface Mora {
  kana: string;
  high: boolean;
}

export interface PitchPattern {
  morae: Mora[];
  /** Only a particle tells a flat word from one that drops after its last mora. */
  particleHigh: boolean;
  /** For screen readers. */
  description: string;
}

/** Small vowels and glides join the kana before them. っ, ん and ー are morae of their own. */
const MORA = /[ぁ-ゖァ-ヺー][ぁぃぅぇぉゃゅょゎァィゥェォャュョヮ]?/g;

/** `splitMorae('きょうと')` is `['きょ', 'う', 'と']`. Anything but kana, such as 〜, is left out. */
export const splitMorae = (reading: string): string[] => reading.match(MORA) ?? [];

function describe(morae: string[], drop: number): string {
  const single = morae.length === 1;
  if (drop === 0) {
    return `Flat pitch: starts low, then ${single ? 'rises on' : 'stays high through'} a following particle.`;
  }
  const start = drop === 1 ? 'starts high' : 'starts low, rises';
  return drop >= morae.length
    ? `Pitch ${start}, then drops on a following particle.`
    : `Pitch ${start}, then drops after ${morae.slice(0, drop).join('')}.`;
}

/** Tokyo pitch, given the mora after which it drops: 0 for a word in which it never does. */
export function pitchPattern(reading: string, drop: number): PitchPattern {
  const morae = splitMorae(reading);
  const isHigh = (position: number) =>
    position === 1 ? drop === 1 : drop === 0 || position <= drop;
  return {
    morae: morae.map((kana, index) => ({ kana, high: isHigh(index + 1) })),
    particleHigh: drop === 0,
    description: describe(morae, drop),
  };
}
