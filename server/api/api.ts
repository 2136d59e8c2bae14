import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { publishOpenApi } from './openApi';
import { endpointRoutes } from './routes';
import type { ApiThread } from './thread';

export interface ApiOptions {
  thread: ApiThread;
}

/** Every endpoint but the speed test's. */
export async function api(scope: FastifyInstance, { thread }: ApiOptions): Promise<void> {
  // Any Gaugelark web app may be told to use this server. With no cookies, a page can do only
  // what its own token allows.
  await scope.register(cors, { methods: 'GET, POST, PUT, PATCH, DELETE', maxAge: 7200 });
  await publishOpenApi(scope);
  await scope.register(endpointRoutes, { thread });
}
