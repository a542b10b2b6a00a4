import { useRef, useState } from 'react';

import type { ProgressListener } from '../store/runTask';

interface ProgressTracker {
  /** From 0 to 1, or null while idle. */
  progress: number | null;
  /** Ignored while other work is running. */
  runWithProgress: (work: (onProgress: ProgressListener) => Promise<unknown>) => Promise<void>;
}

export function useProgress(): ProgressTracker {
  const [progress, setProgress] = useState<number | null>(null);
  const isRunningRef = useRef(false);

  const runWithProgress: ProgressTracker['runWithProgress'] = async (work) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setProgress(0);
    await work(setProgress).finally(() => {
      isRunningRef.current = false;
      setProgress(null);
    });
  };

  return { progress, runWithProgress };
}
