import type { Result } from '../types/result';

export type WriteResult = Result<'storageFailed'>;

/** Runs a repository write and returns its failure as a value. Stores change only on success. */
export function attemptWrite(write: () => void): WriteResult {
  try {
    write();
    return { ok: true };
  } catch {
    return { ok: false, error: 'storageFailed' };
  }
}
