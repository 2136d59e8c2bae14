import { access } from 'node:fs/promises';
import { join, posix } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { explained } from '../commandError';
import { replyNotFound } from '../http/errors';

const PAGE = 'index.html';

/** Expo puts a hash of the content in the name of every bundle and asset. */
const HASHED_NAME = /[.-][\da-f]{32}[.@][^/\\]*$/;

function isNavigation({ method, headers }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && /\btext\/html\b/i.test(headers.accept ?? '');
}

function namesFile({ url }: FastifyRequest): boolean {
  return posix.extname(url.split('?', 1)[0] ?? '') !== '';
}

function answerUnknownPath(request: FastifyRequest, reply: FastifyReply): void {
  if (isNavigation(request)) reply.sendFile(PAGE);
  else replyNotFound(request, reply);
}

/** Serves the built app's files, and its one page to every browser navigation in this scope. */
export async function serveWebApp(scope: FastifyInstance, root: string): Promise<void> {
  await explained(`Cannot read the web app in ${root} ("npm run build" makes it)`, () =>
    access(join(root, PAGE)),
  );
  await scope.register(fastifyStatic, {
    root,
    preCompressed: true,
    dotfiles: 'ignore',
    // npm gives every packed file the same date, so two releases' pages would look unchanged.
    etag: false,
    lastModified: false,
    cacheControl: false,
    setHeaders(response, path) {
      const caching = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      response.setHeader('cache-control', caching);
    },
  });
  scope.addHook('onRequest', (request, reply, done) => {
    reply.header('vary', 'Accept, Accept-Encoding');
    if (isNavigation(request) && !namesFile(request)) reply.sendFile(PAGE);
    else done();
  });
  scope.setNotFoundHandler(answerUnknownPath);
}
