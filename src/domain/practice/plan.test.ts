import { firstOf, inTurn, type Pair, type PracticeItem } from './plan';

const item = (subjectId: number, lastAsked = 0): PracticeItem => ({
  subjectId,
  type: 'kanji',
  characters: '一',
  hasReading: true,
  hasRecording: false,
  lastAsked,
});
const inOrder = (count: number) => Array.from({ length: count }, (_, at) => item(at + 1, at + 1));
const ids = (items: PracticeItem[]) => items.map(({ subjectId }) => subjectId);

test('the least recently asked come first, and chance orders the rest', () => {
  const items = [item(1, 9), item(2, 4), item(3), item(4), item(5)];
  const orders = [1, 2, 3, 4, 5].map(seed => ids(inTurn(items, [], seed)));
  for (const order of orders) expect(order.slice(3)).toEqual([2, 1]);
  expect(new Set(orders.map(String)).size).toBeGreaterThan(1);
});

test('items mixed up with each other, even by way of a third, come together and once each', () => {
  const pairs: Pair[] = [[1, 5], [5, 1], [3, 5], [2, 4], [6, 99]]; // prettier-ignore
  const queue = inTurn(inOrder(6), pairs, 1);
  expect(ids(queue)).toEqual([1, 5, 3, 2, 4, 6]);
  expect(queue.map(({ group }) => group)).toEqual([0, 0, 0, 1, 1, 5]);
});

test('a session’s size never parts a pair', () => {
  const paired = inTurn(inOrder(6), [[1, 4], [2, 5], [3, 6]], 1); // prettier-ignore
  expect(ids(firstOf(paired, 3))).toEqual([1, 4, 2, 5]);
  expect(firstOf(paired, 4)).toHaveLength(4);
  expect(firstOf(inTurn(inOrder(6), [], 1), 3)).toHaveLength(3);
});
