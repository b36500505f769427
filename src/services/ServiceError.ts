export const SERVICE_ERROR_CODES = [
  'noHandler',
  'appUnavailable',
  'permissionDenied',
  'fileTooLarge',
  'fileUnreadable',
  'fileWriteFailed',
  'systemCallFailed',
] as const;
export type ServiceErrorCode = (typeof SERVICE_ERROR_CODES)[number];

/** The rejection reason of every asynchronous service method. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function getServiceErrorCode(error: unknown): ServiceErrorCode {
  return error instanceof ServiceError ? error.code : 'systemCallFailed';
}
