import type { Task } from '../domain/task';

export type ProgressListener = (progress: number) => void;

// Short enough for touches to feel immediate.
const TIME_SLICE_MS = 24;

/** Runs `task` in time slices, returning to the event loop between them. */
export async function runTask<Result>(
  task: Task<Result>,
  onProgress?: ProgressListener,
): Promise<Result> {
  let sliceStart = performance.now();
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value;
    if (performance.now() - sliceStart < TIME_SLICE_MS) continue;
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = performance.now();
  }
}
