import type { Failure, Result } from '../types/result';
import { getServiceErrorCode, type ServiceErrorCode } from './ServiceError';

export type ServiceResult<Value> = Result<ServiceErrorCode, { value: Value }>;

export function toServiceFailure(error: unknown): Failure<ServiceErrorCode> {
  return { ok: false, error: getServiceErrorCode(error) };
}

/** Runs a service call and returns its rejection as a value. */
export async function attemptServiceCall<Value>(
  call: () => Promise<Value>,
): Promise<ServiceResult<Value>> {
  try {
    return { ok: true, value: await call() };
  } catch (error) {
    return toServiceFailure(error);
  }
}
