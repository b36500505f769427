import type { Repository } from '../storage/repository';
import type { Result } from '../types/result';

export type WriteResult = Result<'storageFailed'>;

/** Runs `write` as one transaction and returns its failure as a value. */
export function attemptWrite(repository: Repository, write: () => void): WriteResult {
  try {
    repository.runInTransaction(write);
    return { ok: true };
  } catch {
    return { ok: false, error: 'storageFailed' };
  }
}
