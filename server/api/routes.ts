import { normalizeIP } from '@fastify/rate-limit';
import type { EndpointName } from '@gaugelark/core/api/calls';
import { ENDPOINTS, SIGN_IN_AGAIN } from '@gaugelark/core/api/endpoints';
import { MAX_FLOOR_PLAN_BYTES } from '@gaugelark/core/api/review';
import { MAX_SYNC_BYTES } from '@gaugelark/core/api/sync';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { allowSlowBody } from '../http/listener';
import { documentation } from './openApi';
import { Refusal } from './refusal';
import type { ApiThread } from './thread';

const USUAL_BODY_BYTES = 32 * 1024;

const LARGE_BODY_BYTES: Partial<Record<EndpointName, number>> = {
  sync: MAX_SYNC_BYTES,
  uploadFloorPlan: (MAX_FLOOR_PLAN_BYTES / 3) * 4 + USUAL_BODY_BYTES,
};

async function relay(
  thread: ApiThread,
  name: EndpointName,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { status, json, gzipped } = await thread.run('answer', {
    name,
    authorization: request.headers.authorization,
    clientAddress: normalizeIP(request.ip),
    params: request.params,
    query: request.query,
    body: request.body as Buffer | undefined,
    acceptsGzip: /\bgzip\b(?!;\s*q=0(?:\.0*)?(?![.\d]))/.test(
      `${request.headers['accept-encoding']}`,
    ),
  });
  if (gzipped) reply.header('content-encoding', 'gzip');
  return reply.code(status).type('application/json; charset=utf-8').send(json);
}

/** One route for each endpoint. They carry bytes to the API's thread and back, and no more. */
export async function endpointRoutes(
  app: FastifyInstance,
  { thread }: { thread: ApiThread },
): Promise<void> {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  // Here the schemas only feed OpenAPI.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => JSON.stringify);
  app.addHook(
    'onRequest',
    async (_request, reply) => void reply.header('cache-control', 'no-store'),
  );

  /** Only a member can make the server hold a large body, or wait long for one. */
  async function admitLargeBody({ headers, raw }: FastifyRequest): Promise<void> {
    if (!(await thread.run('authenticate', headers.authorization))) {
      throw new Refusal(401, SIGN_IN_AGAIN);
    }
    allowSlowBody(raw);
  }

  for (const name of Object.keys(ENDPOINTS) as EndpointName[]) {
    const largeBytes = LARGE_BODY_BYTES[name];
    app.route({
      method: ENDPOINTS[name].method,
      url: ENDPOINTS[name].path,
      schema: documentation(name),
      exposeHeadRoute: false,
      bodyLimit: largeBytes ?? USUAL_BODY_BYTES,
      onRequest: largeBytes ? [admitLargeBody] : [],
      handler: (request, reply) => relay(thread, name, request, reply),
    });
  }
}
