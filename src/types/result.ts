/** An expected failure. Screens map `error` to a translation key. */
export interface Failure<ErrorCode extends string> {
  ok: false;
  error: ErrorCode;
}

/** The outcome of an operation that can fail in expected ways. `Fields` exist on success only. */
export type Result<ErrorCode extends string, Fields = unknown> =
  ({ ok: true } & Fields) | Failure<ErrorCode>;
