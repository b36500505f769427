import { useCallback, useEffect, useState } from 'react';

import { attemptServiceCall, type ServiceResult } from '../services/attemptServiceCall';

export interface AsyncValue<Value> {
  /** Null until `load` first settles. During a reload it is still the previous result. */
  result: ServiceResult<Value> | null;
  reload(): void;
}

/** Runs `load`, which must be memoized, and again when it changes. Ignores superseded results. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const [settled, setSettled] = useState<{ load: typeof load; result: ServiceResult<Value> }>();
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void attemptServiceCall(load).then((result) => {
      if (isCurrent) {
        setSettled({ load, result });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [load, reloadCount]);

  const reload = useCallback(() => setReloadCount((count) => count + 1), []);
  return { result: settled?.load === load ? settled.result : null, reload };
}
