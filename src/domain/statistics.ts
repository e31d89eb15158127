export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the mean of the non-null `values`, or null when there is none. */
export function calculateMean(values: readonly (number | null)[]): number | null {
  const presentValues = values.filter((value) => value !== null);
  return presentValues.length === 0 ? null : calculateSum(presentValues) / presentValues.length;
}

export function clampScore(value: number): number {
  return Math.min(100, Math.max(0, value));
}

/** Returns the middle value, the mean of the two middle values, or null when `values` is empty. */
export function calculateMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return calculateMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}
