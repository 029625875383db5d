import { seededRandom, shuffled } from './random';

test('a seed fixes the shuffle, which keeps every item', () => {
  const items = [1, 2, 3, 4, 5, 6, 7, 8];
  const once = shuffled(items, seededRandom(7));
  expect(shuffled(items, seededRandom(7))).toEqual(once);
  expect(shuffled(items, seededRandom(8))).not.toEqual(once);
  expect([...once].sort()).toEqual(items);
});
