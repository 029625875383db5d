export function sum<T>(items: readonly T[], valueOf: (item: T) => number): number {
  let total = 0;
  for (const item of items) total += valueOf(item);
  return total;
}

/** The least value that at least this share of the values do not exceed. Null if there are none. */
export function quantile(values: readonly number[], share: number): number | null {
  return Float64Array.from(values).sort()[Math.ceil(share * values.length) - 1] ?? null;
}

/** `total / count`, drawn towards `usual` as if `weight` more had been counted at that rate. */
export function shrunk(total: number, count: number, usual: number, weight: number): number {
  return (total + usual * weight) / (count + weight);
}
