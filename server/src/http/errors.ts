import { ERROR_STATUS, type ErrorBody } from '@palace/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { Outage, Refusal } from '../infra/refusal';
import type { Terminal } from '../infra/terminal';

const RETRY_AFTER_SECONDS = { busy: 5, mail_failed: 30, rate_limited: 60 };

/** Any failure as `{code, message}`. A fault of ours is logged, and the caller learns nothing of it. */
function describeFailure(error: unknown, where: string, terminal: Terminal): ErrorBody {
  if (error instanceof Refusal) return { code: error.code, message: error.message };
  const { statusCode = 500, message, code } = error as FastifyError;
  if (statusCode === 404)
    return { code: 'not_found', message: 'There is nothing at this address.' };
  if (statusCode < 500) return { code: 'invalid_input', message };
  terminal.fault(where, error);
  if (error instanceof Outage) {
    return {
      code: 'busy',
      message: 'The server can’t reach its storage just now. Nothing that was saved is lost.',
    };
  }
  if (['ENOSPC', 'SQLITE_FULL'].includes(code)) {
    return { code: 'busy', message: 'The server’s disk is full. Nothing that was saved is lost.' };
  }
  return { code: 'internal', message: 'Something went wrong on the server.' };
}

export function sendFailure(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
  terminal: Terminal,
): FastifyReply {
  const body = describeFailure(error, `${request.method} ${request.routeOptions.url}`, terminal);
  if (body.code in RETRY_AFTER_SECONDS && !reply.hasHeader('retry-after')) {
    reply.header('retry-after', RETRY_AFTER_SECONDS[body.code as keyof typeof RETRY_AFTER_SECONDS]);
  }
  return reply
    .code(ERROR_STATUS[body.code])
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(body);
}
