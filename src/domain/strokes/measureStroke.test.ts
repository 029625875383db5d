import { measureStroke } from './measureStroke';

test('gives the length of a stroke and where it starts', () => {
  const { length, start } = measureStroke('M10 20c6 8 24 32 30 40');
  expect(length).toBeCloseTo(50);
  expect(start).toEqual([10, 20]);
});
