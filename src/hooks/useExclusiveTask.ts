import { useCallback, useRef, useState } from 'react';

export interface ExclusiveTask {
  isRunning: boolean;
  /** Starts `task`, unless an earlier one is still running. */
  runTask(task: () => Promise<unknown>): void;
}

/** Makes a double tap start an asynchronous action once. */
export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  const runTask = useCallback((task: () => Promise<unknown>) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    void task().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }, []);

  return { isRunning, runTask };
}
