import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { ipToolsRoutes } from '../ipTools/routes';
import type { IpToolsSettings } from '../ipTools/settings';
import { publishOpenApi } from './openApi';
import { endpointRoutes } from './routes';
import type { ApiThread } from './thread';

export interface ApiOptions {
  thread: ApiThread;
  ipTools: IpToolsSettings;
  local: boolean;
}

/** Every endpoint but the speed test's. */
export async function api(scope: FastifyInstance, options: ApiOptions): Promise<void> {
  const { thread, ipTools, local } = options;
  // Any Gaugelark web app may be told to use this server. With no cookies, a page can do only
  // what its own token allows.
  await scope.register(cors, { methods: 'GET, POST, PUT, PATCH, DELETE', maxAge: 7200 });
  await publishOpenApi(scope);
  await scope.register(endpointRoutes, { thread });
  await scope.register(ipToolsRoutes, {
    ...ipTools,
    local,
    authenticate: ({ headers }) => thread.run('authenticate', headers.authorization),
  });
}
