export const batchSize = 1000;

export type ProgressListener = (fraction: number) => void;

/** Bounds each statement's size, and lets the event loop serve other requests between batches. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  handleBatch: (batch: Item[]) => Promise<unknown>,
  onProgress?: ProgressListener,
  itemsPerBatch = batchSize,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += itemsPerBatch) {
    const batch = items.slice(startIndex, startIndex + itemsPerBatch);
    await handleBatch(batch);
    onProgress?.((startIndex + batch.length) / items.length);
  }
}
