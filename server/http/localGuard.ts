import type { IncomingHttpHeaders } from 'node:http';
import { isLoopbackUrl } from '@gaugelark/core/address/serverAddress';
import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';

function isForeign(headers: IncomingHttpHeaders): boolean {
  // A foreign Host is how a page reaches loopback through a name that it controls.
  if (!isLoopbackUrl(headers.host ?? '')) return true;
  if (headers.origin !== undefined) return !isLoopbackUrl(headers.origin);
  // Images, scripts and frames on another site send no Origin. Following a link here is fine.
  return headers['sec-fetch-site'] === 'cross-site' && headers['sec-fetch-dest'] !== 'document';
}

/** Under `--local`, keeps other sites' pages from using the server through the user's browser. */
export function refuseForeignRequests(
  request: FastifyRequest,
  reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  if (!isForeign(request.headers)) return done();
  reply.code(403).send({ message: 'This server runs with --local, and answers only localhost' });
}
