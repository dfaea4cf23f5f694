/** Returns `items[index]` for an index that the caller knows to be valid. */
export function getItemAt<T>(items: readonly T[], index: number): T {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  }
  return item;
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function removeDuplicates<T>(items: readonly T[]): T[] {
  return [...new Set(items)];
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  return createRange(Math.ceil(items.length / chunkSize)).map((chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}
