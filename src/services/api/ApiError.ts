import type { Schemas } from '../../types';

/** Failures that the app detects itself. */
export type ClientErrorCode =
  | 'offline'
  | 'timeout'
  | 'unexpected'
  | 'request_in_progress'
  | 'previous_request_applied';

export type ErrorCode = Schemas['ErrorCode'] | ClientErrorCode;
export type FieldError = Schemas['FieldError'];

const TIMEOUT_STATUS = 408;

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly problem: Schemas['Problem'] | null;

  constructor(
    code: ErrorCode,
    status: number | null = null,
    problem: Schemas['Problem'] | null = null
  ) {
    super(problem?.detail ?? `Request failed: code=${code}, status=${status}`);
    this.code = code;
    this.status = status;
    this.problem = problem;
  }

  get fieldErrors(): FieldError[] {
    return this.problem?.fieldErrors ?? [];
  }

  /** True when the server is known to have refused the request. */
  get isRefusal(): boolean {
    return (
      this.status !== null &&
      this.status < 500 &&
      this.status !== TIMEOUT_STATUS
    );
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True for a failure after which the server may still have applied the request. */
export function isOutcomeUnknown(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    !error.isRefusal &&
    !hasErrorCode(error, 'request_in_progress', 'previous_request_applied')
  );
}

function isProblem(body: unknown): body is Schemas['Problem'] {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/** A proxy's error page is not a problem document, and becomes `unexpected`. */
export async function readApiError(response: Response): Promise<ApiError> {
  const body: unknown = await response.json().catch(() => null);
  return isProblem(body)
    ? new ApiError(body.code, response.status, body)
    : new ApiError('unexpected', response.status);
}
