import fc from 'fast-check';
import { cheapestAssignment } from './cheapestAssignment';

function leastTotal([row, ...rest]: number[][], taken: number[] = []): number {
  if (!row) return 0;
  const total = (cost: number, column: number) =>
    taken.includes(column) ? Infinity : cost + leastTotal(rest, [...taken, column]);
  return Math.min(...row.map(total));
}

test('places every row once, as cheaply as trying every way does', () => {
  const row = fc.array(fc.nat(20), { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(fc.array(row, { minLength: 1, maxLength: 5 }), costs => {
      const rows = cheapestAssignment(costs);
      expect(rows.filter(each => each !== null).sort()).toEqual([...costs.keys()]);
      const paid = rows.map((each, column) => (each === null ? 0 : costs[each][column]));
      expect(paid.reduce((sum, cost) => sum + cost)).toBe(leastTotal(costs));
    }),
    { seed: 1, numRuns: 300 },
  );
});
