import { createGrader } from './strokes';

const grade = async (line: unknown) => (await createGrader({ subjectsFile: undefined }))(line);
const top = [
  [0.3, 0.3],
  [0.7, 0.3],
];
const bottom = [
  [0.1, 0.7],
  [0.9, 0.7],
];

test('accepts a right drawing, and explains a wrong one', async () => {
  expect(await grade({ character: '二', strokes: [top, bottom] })).toEqual({ accepted: true });
  expect(await grade({ character: '二', strokes: [bottom, top] })).toEqual({
    accepted: false,
    fault: { kind: 'order', stroke: 0, drawn: 0, drawnAs: 1 },
    message: 'Stroke 1 comes before stroke 2.',
  });
});

test.each([
  [null, 'Expected {character, strokes}'],
  [{ strokes: [] }, 'character'],
  [{ character: '二', strokes: [[[0, '1']]] }, 'strokes.0.0.1'],
  [{ character: '😀', strokes: [top] }, 'There are no strokes for "😀"'],
])('says what is wrong with %j', async (line, cause) => {
  await expect(grade(line)).rejects.toThrow(cause);
});
