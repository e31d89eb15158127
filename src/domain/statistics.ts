export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the mean of the non-null `values`, or null when there is none. */
export function calculateMean(values: readonly (number | null)[]): number | null {
  const presentValues = values.filter((value) => value !== null);
  return presentValues.length === 0 ? null : calculateSum(presentValues) / presentValues.length;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function clampScore(value: number): number {
  return clamp(value, 0, 100);
}

/** Returns the middle value, the mean of the two middle values, or null when `values` is empty. */
export function calculateMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return calculateMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}
