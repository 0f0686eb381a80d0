import { ERROR_STATUS, type ErrorCode } from '@palace/domain';

export type ProblemCode = ErrorCode | 'network' | 'device_full' | 'file_lost';

/** A refusal by the server or the device, or not reaching the server. */
export class ApiProblem extends Error {
  constructor(readonly code: ProblemCode, readonly retryAfterMs = 0) {
    super(code);
  }
}

export const NOT_ALLOWED = new ApiProblem('not_allowed');

/** For replies without our body: a HEAD's, or a proxy's own page. */
const CODE_BY_STATUS: Record<number, ProblemCode> = {
  401: 'signed_out',
  403: 'not_allowed',
  404: 'not_found',
  413: 'file_too_large',
  429: 'rate_limited',
  502: 'network',
  503: 'busy',
  504: 'network',
};

export function problemFromReply(
  status: number,
  body: string,
  retryAfter?: string | null,
): ApiProblem {
  const waitMs = Number(retryAfter) * 1000 || 0;
  try {
    const { code } = JSON.parse(body);
    if (Object.keys(ERROR_STATUS).includes(code)) return new ApiProblem(code, waitMs);
  } catch {
    // Not JSON, so the status has to do.
  }
  return new ApiProblem(CODE_BY_STATUS[status] ?? 'internal', waitMs);
}

export function unreachable(): never {
  throw new ApiProblem('network');
}

export const codeOf = (error: unknown): ProblemCode =>
  error instanceof ApiProblem ? error.code : 'internal';

/** Whether the same request may well succeed a moment later. */
export const isPassing = (error: unknown): boolean =>
  ['network', 'busy', 'internal'].includes(codeOf(error));

/** Whether it says nothing against the request itself, which is then worth keeping for later. */
export const isForNow = (error: unknown): boolean =>
  isPassing(error) || ['rate_limited', 'signed_out', 'upload_incomplete'].includes(codeOf(error));
