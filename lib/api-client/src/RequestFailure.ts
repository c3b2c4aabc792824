import type { AxiosError } from 'axios';

import type { ErrorBody, ErrorCode } from './generated/api.schemas';

export type FailureCode = ErrorCode | 'network_error' | 'timeout';

/** A request that the server refused or did not answer. */
export class RequestFailure extends Error {
  readonly code: FailureCode;
  /** Undefined when no response arrived. */
  readonly status: number | undefined;
  readonly details: Record<string, unknown>;

  constructor(error: AxiosError<Partial<ErrorBody> | null>) {
    const code = getFailureCode(error);
    super(`Request failed with code=${code}`);
    this.name = 'RequestFailure';
    this.code = code;
    this.status = error.response?.status;
    this.details = error.response?.data?.details ?? {};
  }

  /** Whether the same request can succeed if it is sent again. */
  get isTransient(): boolean {
    return this.status === undefined || this.status >= 500;
  }
}

function getFailureCode({ response, code }: AxiosError<Partial<ErrorBody> | null>): FailureCode {
  if (response) {
    // A proxy's error page has no `code`.
    return response.data?.code ?? 'service_unavailable';
  }
  return code === 'ECONNABORTED' ? 'timeout' : 'network_error';
}
