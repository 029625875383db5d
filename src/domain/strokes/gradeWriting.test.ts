import fc from 'fast-check';
import { cornersOnly, roughened } from '../../../bench/handwriting/roughen';
import { loadStrokes } from '../../data/strokes';
import { seededRandom } from '../random';
import { resampled, type Point } from './geometry';
import { gradeWriting } from './gradeWriting';
import { tracePath } from './tracePath';

const KANJI = [...'一二人々口女心水字待曜'];

const pathsOf = async (character: string) => (await loadStrokes(character))!;
const written = async (character: string) => (await pathsOf(character)).map(tracePath);
const grade = async (drawing: Point[][], character: string): Promise<any> =>
  gradeWriting(drawing, await pathsOf(character));
const moved = (drawing: Point[][], move: (x: number, y: number) => Point) =>
  drawing.map(line => line.map(([x, y]) => move(x, y)));

describe('forgives', () => {
  test.each<[string, (drawing: Point[][]) => Point[][]]>([
    ['nothing to forgive', drawing => drawing],
    ['a tiny kanji in a corner', drawing => moved(drawing, (x, y) => [x / 900 + 0.8, y / 900])],
    ['a huge one', drawing => moved(drawing, (x, y) => [x * 40 - 500, y * 40])],
    ['a narrow one', drawing => moved(drawing, (x, y) => [x * 0.55, y])],
    ['a squat one', drawing => moved(drawing, (x, y) => [x, y * 0.55])],
    ['slant', drawing => moved(drawing, (x, y) => [x - 0.3 * y, y])],
    ['tilt', drawing => moved(drawing, (x, y) => [x + 0.2 * y, y - 0.2 * x])],
    ['a few points a stroke', cornersOnly],
    ['thousands of points a stroke', drawing => drawing.map(line => resampled(line, 2000))],
    ['sloppy parts', drawing => roughened(drawing, 0.8, seededRandom(1))],
    [
      'a trembling finger',
      drawing =>
        roughened(
          drawing.map(line => resampled(line, 200)),
          0.8,
          seededRandom(2),
        ),
    ],
    ['strokes with no points', drawing => [[], ...drawing, []]],
    ['points that are not numbers', drawing => drawing.map(line => [[NaN, Infinity], ...line])],
  ])('%s', async (_, change) => {
    for (const character of KANJI) {
      const verdict = await grade(change(await written(character)), character);
      expect([character, verdict]).toEqual([character, { accepted: true }]);
    }
  });

  test.each([
    ['字', [0]],
    ['犬', [3]],
    ['黒', [7, 8, 9, 10]],
  ])('the dots of %s drawn as taps', async (character, dots) => {
    const drawing = (await written(character)).map((line, index) =>
      dots.includes(index) ? [resampled(line, 3)[1]] : line,
    );
    expect(await grade(drawing, character)).toEqual({ accepted: true });
  });

  test.each([
    ['水', 0],
    ['小', 0],
    ['待', 7],
  ])('%s without its hook', async (character, hooked) => {
    const drawing = await written(character);
    const lowest = Math.max(...drawing[hooked].map(([, y]) => y));
    drawing[hooked] = [drawing[hooked][0], [drawing[hooked][5][0], lowest]];
    expect(await grade(drawing, character)).toEqual({ accepted: true });
  });
});

describe.each([...'永字待'])('names the stroke of %s that', character => {
  async function forEachStroke(check: (drawing: Point[][], index: number) => Promise<void>) {
    const drawing = await written(character);
    for (const index of drawing.keys()) await check(drawing, index);
  }

  test('is missing', () =>
    forEachStroke(async (drawing, stroke) => {
      const { fault } = await grade(drawing.toSpliced(stroke, 1), character);
      expect(fault).toEqual({ kind: 'missing', stroke, count: 1 });
    }));

  test('is extra', () =>
    forEachStroke(async (drawing, drawn) => {
      const stray: Point[] = [
        [90, 5],
        [100, 15],
      ];
      const { fault } = await grade(drawing.toSpliced(drawn, 0, stray), character);
      expect(fault).toEqual({ kind: 'extra', drawn, count: 1 });
    }));

  test('is backwards', () =>
    forEachStroke(async (drawing, stroke) => {
      const { fault } = await grade(drawing.with(stroke, drawing[stroke].toReversed()), character);
      expect(fault).toEqual({ kind: 'backwards', stroke, drawn: stroke });
    }));

  test('came too late', () =>
    forEachStroke(async (drawing, later) => {
      for (let stroke = 0; stroke < later; stroke++) {
        const swapped = drawing.with(stroke, drawing[later]).with(later, drawing[stroke]);
        const { fault } = await grade(swapped, character);
        expect(fault).toEqual({ kind: 'order', stroke, drawn: stroke, drawnAs: later });
      }
    }));
});

test('names where a half-finished kanji stops', async () => {
  const { fault } = await grade((await written('待')).slice(0, 3), '待');
  expect(fault).toEqual({ kind: 'missing', stroke: 3, count: 6 });
  expect((await grade([], '待')).fault).toEqual({ kind: 'missing', stroke: 0, count: 9 });
});

test('counts empty strokes when it points into the drawing', async () => {
  const [top, bottom] = await written('二');
  const { fault } = await grade([[], top, bottom.toReversed()], '二');
  expect(fault).toEqual({ kind: 'backwards', stroke: 1, drawn: 2 });
});

test('does not align away a mistake in the simplest kanji', async () => {
  const [bar] = await written('一');
  expect((await grade([bar.toReversed()], '一')).fault.kind).toBe('backwards');
  expect(
    (
      await grade(
        moved([bar], (x, y) => [y, x]),
        '一',
      )
    ).fault.kind,
  ).toBe('different');
  expect((await grade([[[5, 5]]], '一')).fault.kind).toBe('shape');
  expect((await grade((await written('二')).toReversed(), '二')).fault.kind).toBe('order');
});

test('names a corner that was cut', async () => {
  const drawing = await written('口');
  drawing[1] = [drawing[1][0], drawing[1].at(-1)!];
  expect((await grade(drawing, '口')).fault).toEqual({ kind: 'shape', stroke: 1, drawn: 1 });
});

test('calls an unrelated kanji different, rather than out of order', async () => {
  expect((await grade(await written('海'), '星')).fault.kind).toBe('different');
});

test.each('土士 未末 待持 力刀 牛午 夫天 矢失 石右 人入 入八 人八 千干 田由 甲申 貝見'.split(' '))(
  'tells the two of %s apart',
  async ([a, b]) => {
    expect((await grade(await written(a), b)).accepted).toBe(false);
    expect((await grade(await written(b), a)).accepted).toBe(false);
  },
);

test('refuses any scribble with a fault that points at real strokes', async () => {
  const paths = await pathsOf('永');
  const coordinate = fc.oneof(fc.double(), fc.integer({ min: 0, max: 3 }));
  const scribble = fc.array(fc.array(fc.tuple(coordinate, coordinate), { maxLength: 4 }), {
    minLength: 5,
    maxLength: 7,
  });
  fc.assert(
    fc.property(scribble, drawing => {
      const { accepted, fault } = gradeWriting(drawing, paths) as any;
      expect(accepted).toBe(false);
      if ('stroke' in fault) expect(paths[fault.stroke]).toBeDefined();
      if ('drawn' in fault) expect(drawing[fault.drawn].length).toBeGreaterThan(0);
    }),
    { seed: 1, numRuns: 200 },
  );
});
