import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useNotifier } from '../../hooks/useNotifier';
import { attemptServiceCall } from '../../services/attemptServiceCall';
import type { RecordFilter } from '../../storage/codeRepository';
import { useCodesStore } from '../../stores/StoresContext';
import type { CodeRecord } from '../../types/codes';

export const HISTORY_PAGE_SIZE = 50;

export interface LoadedRecords {
  status: 'loaded';
  filter: RecordFilter;
  records: CodeRecord[];
  hasNextPage: boolean;
  /** True when no record exists, whatever the filter. */
  isHistoryEmpty: boolean;
}

export type HistoryState = { status: 'loading' } | { status: 'failed' } | LoadedRecords;

interface HistoryRecords {
  state: HistoryState;
  loadNextPage(): void;
  retryLoad(): void;
}

/** Pages through the records that match `filter`, which must be memoized. Reloads after each write. */
export function useHistoryRecords(filter: RecordFilter): HistoryRecords {
  const { showError } = useNotifier();
  const revision = useCodesStore((store) => store.revision);
  const queryRecordPage = useCodesStore((store) => store.queryRecordPage);
  const [state, setState] = useState<HistoryState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  const extendedStateRef = useRef<HistoryState | null>(null);

  const queryFromStart = useEffectEvent(async (): Promise<HistoryState> => {
    // After a write, reload as many rows as were loaded, so that the scroll position holds.
    const loadedCount =
      state.status === 'loaded' && state.filter === filter ? state.records.length : 0;
    const limit = Math.max(HISTORY_PAGE_SIZE, loadedCount + 1);
    const records = await queryRecordPage({ ...filter, cursor: null, limit });
    const anyRecords =
      records.length > 0
        ? records
        : await queryRecordPage({ origin: null, searchQuery: '', cursor: null, limit: 1 });
    return {
      status: 'loaded',
      filter,
      records,
      hasNextPage: records.length === limit,
      isHistoryEmpty: anyRecords.length === 0,
    };
  });

  useEffect(() => {
    let isCurrent = true;
    void attemptServiceCall(() => queryFromStart()).then((result) => {
      if (isCurrent) {
        setState(result.ok ? result.value : { status: 'failed' });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [filter, revision, retryCount]);

  async function loadNextPage(): Promise<void> {
    if (state.status !== 'loaded' || !state.hasNextPage || extendedStateRef.current === state) {
      return;
    }
    extendedStateRef.current = state;
    const query = {
      ...state.filter,
      cursor: state.records.at(-1) ?? null,
      limit: HISTORY_PAGE_SIZE,
    };
    const result = await attemptServiceCall(() => queryRecordPage(query));
    if (!result.ok) {
      extendedStateRef.current = null;
      showError('historyUnreadable');
      return;
    }
    const extendedState = {
      ...state,
      records: [...state.records, ...result.value],
      hasNextPage: result.value.length === HISTORY_PAGE_SIZE,
    };
    setState((currentState) => (currentState === state ? extendedState : currentState));
  }

  return { state, loadNextPage, retryLoad: () => setRetryCount(retryCount + 1) };
}
