/** The value at `fraction` (0 to 1) of the sorted `values`; 0 when there are none. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.min(values.length - 1, Math.floor(values.length * fraction))] ?? 0;
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The share of `items` that satisfy `predicate`; 0 when there are none. */
export function getShare<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** The value at which half of the total weight of `items` is reached; 0 when there are none. */
export function getWeightedMedian<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
  getWeight: (item: Item) => number,
): number {
  let remainingWeight = getSum(items.map(getWeight)) / 2;
  const median = items
    .toSorted((first, second) => getValue(first) - getValue(second))
    .find((item) => (remainingWeight -= getWeight(item)) <= 0);
  return median === undefined ? 0 : getValue(median);
}
