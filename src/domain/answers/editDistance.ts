/**
 * Optimal string alignment: inserting, dropping or changing a character costs 1, and so does
 * swapping two neighbours. Gives Infinity as soon as the distance is sure to exceed `limit`.
 */
export function editDistance(from: string, to: string, limit = Infinity): number {
  if (Math.abs(from.length - to.length) > limit) return Infinity;
  let twoAbove: number[] = [];
  let above: number[] = [];
  for (let column = 0; column <= to.length; column++) above.push(column);

  for (let row = 1; row <= from.length; row++) {
    const costs = [row];
    let least = row;
    for (let column = 1; column <= to.length; column++) {
      let cost = Math.min(
        (above[column] as number) + 1,
        (costs[column - 1] as number) + 1,
        (above[column - 1] as number) + (from[row - 1] === to[column - 1] ? 0 : 1),
      );
      if (
        row > 1 &&
        column > 1 &&
        from[row - 1] === to[column - 2] &&
        from[row - 2] === to[column - 1]
      ) {
        cost = Math.min(cost, (twoAbove[column - 2] as number) + 1);
      }
      costs.push(cost);
      if (cost < least) least = cost;
    }
    if (least > limit) return Infinity;
    twoAbove = above;
    above = costs;
  }
  const distance = above[to.length] as number;
  return distance > limit ? Infinity : distance;
}
