import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/**
 * A lost or refused connection, a shutdown, a deadlock and too many clients may all pass, so the
 * caller should try again.
 */
const PASSING_FAULT =
  /^(ECONN|EPIPE|ETIMEDOUT|08|40|53|57)|Connection terminated|timeout exceeded when trying to connect|not queryable/;

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  // Only Fastify's own errors say what is wrong with the request. A provider's say what is wrong with ours.
  const status =
    error.code?.startsWith('FST_') || 'expose' in error ? (error.statusCode ?? 500) : 500;
  if (status === 413) return new Refusal('too_large');
  if (status === 406 || status === 415) return new Refusal('unsupported_media_type');
  if (status < 500) return new Refusal('invalid_input', { message: error.message });
  return new Refusal(PASSING_FAULT.test(error.code ?? error.message) ? 'unavailable' : 'internal');
}

/** What the caller is told of an error. A fault of ours is logged. */
export function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  const refusal = toRefusal(error);
  if (refusal.status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return refusal;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, field, reason, saved } = refusalFor(error, request);
  void reply
    .status(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ code, message, field, reason, saved });
}

/** For `executeTakeFirstOrThrow`. */
export function notFound(): Refusal {
  return new Refusal('not_found');
}
