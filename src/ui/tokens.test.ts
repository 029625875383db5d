import { THEMES } from './tokens';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function leastContrast(color: string, grounds: string[]): number {
  const ratios = grounds.map(ground => (luminance(color) + 0.05) / (luminance(ground) + 0.05));
  return Math.min(...ratios.map(ratio => Math.max(ratio, 1 / ratio)));
}

describe.each(Object.values(THEMES))('the $scheme theme', ({ colors, fills }) => {
  const grounds = [colors.background, colors.surface, colors.raised];

  test.each(['ink', 'muted', 'radical', 'kanji', 'vocabulary', 'correct', 'wrong', 'retry'])(
    'has %s text at 4.6:1 on every ground',
    tone => expect(leastContrast(colors[tone], grounds)).toBeGreaterThanOrEqual(4.6),
  );

  test('has text at 4.6:1 on every fill and on ink', () => {
    expect(leastContrast(colors.onFill, Object.values(fills))).toBeGreaterThanOrEqual(4.6);
    expect(leastContrast(colors.onInk, [colors.ink])).toBeGreaterThanOrEqual(4.6);
  });

  test('has the edges of controls at 3:1 on every ground', () => {
    expect(leastContrast(colors.outline, grounds)).toBeGreaterThanOrEqual(3);
  });
});
