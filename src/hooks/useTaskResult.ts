import { useEffect, useState } from 'react';

import type { Task } from '../domain/task';
import { runTask } from '../store/runTask';

interface TaskState<Result> {
  /** The latest finished result. It is stale while `progress` is not null. */
  result: Result | undefined;
  progress: number | null;
}

/** Runs a task whenever the memoized `createTask` changes, and abandons the previous one. */
export function useTaskResult<Result>(createTask: () => Task<Result>): TaskState<Result> {
  const [finished, setFinished] = useState<{
    createTask: unknown;
    result?: Result;
    error?: unknown;
  }>();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const task: Task<Result | undefined> = createTask();
    let isCurrent = true;
    runTask(task, setProgress).then(
      (result) => isCurrent && setFinished({ createTask, result }),
      (error: unknown) => isCurrent && setFinished({ createTask, error }),
    );
    return () => {
      isCurrent = false;
      task.return(undefined);
    };
  }, [createTask]);

  if (finished?.error) throw finished.error;
  return {
    result: finished?.result,
    progress: finished?.createTask === createTask ? null : progress,
  };
}
