/** Long work that yields its progress, from 0 to 1, so that the caller can let the UI run. */
export type Task<Result> = Generator<number, Result>;

const BATCH_SIZE = 500;

export function* forEachBatch<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void,
): Task<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield start / items.length;
    processBatch(items.slice(start, start + BATCH_SIZE));
  }
}

/** Maps the progress of `task` onto the interval from `start` to `end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value;
    yield start + step.value * (end - start);
  }
}
