import { ERROR_STATUS, type ErrorCode } from '@palace/domain';

export type ProblemCode = ErrorCode | 'network';

/** A refusal by the server, or not reaching it. */
export class ApiProblem extends Error {
  constructor(readonly code: ProblemCode) {
    super(code);
  }
}

/** For replies without our body: a HEAD's, or a proxy's own page. */
const CODE_BY_STATUS: Record<number, ProblemCode> = {
  401: 'signed_out',
  404: 'not_found',
  413: 'file_too_large',
  429: 'rate_limited',
  502: 'network',
  503: 'busy',
  504: 'network',
};

export function problemFromReply(status: number, body: string): ApiProblem {
  try {
    const { code } = JSON.parse(body);
    if (Object.keys(ERROR_STATUS).includes(code)) return new ApiProblem(code);
  } catch {
    // Not JSON, so the status has to do.
  }
  return new ApiProblem(CODE_BY_STATUS[status] ?? 'internal');
}

export function unreachable(): never {
  throw new ApiProblem('network');
}

export const codeOf = (error: unknown): ProblemCode =>
  error instanceof ApiProblem ? error.code : 'internal';

/** Whether the same request may well succeed a moment later. */
export const isPassing = (error: unknown): boolean =>
  ['network', 'busy', 'internal'].includes(codeOf(error));
