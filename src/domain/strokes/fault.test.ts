import { describeFault, type Fault } from './fault';

test.each<[Fault, string]>([
  [{ kind: 'missing', stroke: 0, count: 1 }, 'Stroke 1 is missing.'],
  [{ kind: 'missing', stroke: 3, count: 2 }, '2 strokes are missing, starting with stroke 4.'],
  [{ kind: 'extra', drawn: 4, count: 1 }, 'Your stroke 5 is one too many.'],
  [
    { kind: 'extra', drawn: 1, count: 3 },
    'You drew 3 strokes too many, starting with your stroke 2.',
  ],
  [{ kind: 'order', stroke: 1, drawn: 1, drawnAs: 2 }, 'Stroke 2 comes before stroke 3.'],
  [
    { kind: 'backwards', stroke: 0, drawn: 0 },
    'Stroke 1 was drawn backwards: start from its other end.',
  ],
  [{ kind: 'shape', stroke: 2, drawn: 2 }, 'Check the shape, length and place of stroke 3.'],
  [
    { kind: 'different', stroke: 5, drawn: 5 },
    'That looks like a different kanji. Stroke 6 differs most.',
  ],
])('describes %j, counting from 1', (fault, line) => {
  expect(describeFault(fault)).toBe(line);
});
