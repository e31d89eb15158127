const BATCH_SIZE = 5;

/** Receives the finished fraction of the work, 0 to 1. An error that it throws stops the work. */
export type ProgressListener = (fraction: number) => void;

/** Lets React Native render and handle touches. A resolved promise would not, since it is a microtask. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Calls `processBatch` for consecutive slices of `items`, and yields to the event loop after each. */
export async function runInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void,
  onProgress: ProgressListener,
): Promise<void> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    processBatch(items.slice(index, index + BATCH_SIZE));
    await yieldToEventLoop();
    onProgress(Math.min(1, (index + BATCH_SIZE) / items.length));
  }
}
