/**
 * Wraps `task` so that its runs never overlap. All calls made during a run share one further run,
 * which starts when the current one ends.
 */
export function coalesceRuns<Value>(task: () => Promise<Value>): () => Promise<Value> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Value> | null = null;

  function startRun(): Promise<Value> {
    queuedRun = null;
    return task();
  }

  return () => {
    queuedRun ??= lastRun.then(startRun, startRun);
    lastRun = queuedRun;
    return queuedRun;
  };
}
