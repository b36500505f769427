import { SERVICE_ERROR_CODES, ServiceError, type ServiceErrorCode } from '../services/ServiceError';

/**
 * Runs `operation`, and converts its failure to a `ServiceError`. The error keeps a code that
 * LauncherModule assigned, and otherwise gets `defaultCode`.
 */
export async function callNative<Value>(
  operation: () => Value | Promise<Value>,
  defaultCode: ServiceErrorCode = 'systemCallFailed',
): Promise<Value> {
  try {
    return await operation();
  } catch (error) {
    const { code, message } = (error ?? {}) as { code?: unknown; message?: unknown };
    const knownCode = SERVICE_ERROR_CODES.find((candidate) => candidate === code);
    throw new ServiceError(knownCode ?? defaultCode, String(message ?? error));
  }
}

/** Waits for `operation`, whose failure the user can neither notice nor correct. */
export async function ignoreFailure(operation: Promise<unknown> | undefined): Promise<void> {
  await operation?.catch(() => undefined);
}
