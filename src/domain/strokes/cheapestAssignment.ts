interface Row {
  index: number;
  costs: number[];
  potential: number;
}

interface Column {
  index: number;
  potential: number;
  row: Row | null;
  /** The cheapest way found to reach this column from the row being placed. */
  slack: number;
  previous: Column | null;
  visited: boolean;
}

function place(row: Row, columns: Column[]) {
  for (const column of columns) {
    column.slack = Infinity;
    column.previous = null;
    column.visited = false;
  }
  const visitedRows = [row];
  let reached: Column | null = null;
  for (let current: Row | null = row; current; current = reached.row) {
    let nearest: Column | undefined;
    for (const column of columns) {
      if (column.visited) continue;
      const slack = (current.costs[column.index] ?? 0) - current.potential - column.potential;
      if (slack < column.slack) {
        column.slack = slack;
        column.previous = reached;
      }
      if (!nearest || column.slack < nearest.slack) nearest = column;
    }
    if (!nearest) return;
    const step = nearest.slack;
    for (const visited of visitedRows) visited.potential += step;
    for (const column of columns) {
      if (column.visited) column.potential -= step;
      else column.slack -= step;
    }
    nearest.visited = true;
    if (nearest.row) visitedRows.push(nearest.row);
    reached = nearest;
  }
  for (; reached; reached = reached.previous) reached.row = reached.previous?.row ?? row;
}

/**
 * The Hungarian method: gives each row a column of its own, at the least total cost. There must
 * be no fewer columns than rows. The result has each column's row, or null where it has none.
 */
export function cheapestAssignment(costs: number[][]): (number | null)[] {
  const columns = (costs[0] ?? []).map((_, index): Column => ({
    index,
    potential: 0,
    row: null,
    slack: 0,
    previous: null,
    visited: false,
  }));
  costs.forEach((row, index) => place({ index, costs: row, potential: 0 }, columns));
  return columns.map(column => column.row?.index ?? null);
}
