import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Every error is `{ message }`. The cause of a server fault goes to the operator alone. */
export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const status = error.statusCode ?? 500;
  const isFault = status === 500;
  if (isFault) console.error(`${request.method} ${request.routeOptions.url} failed:`, error);
  reply.code(status).send({ message: isFault ? 'The server had a fault' : error.message });
}

export function replyNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  reply.code(404).send({ message: 'Not found' });
}
