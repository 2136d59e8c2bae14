import helmet from '@fastify/helmet';
import type { SpeedServer } from '@gaugelark/core/speedtest/protocol';
import type { FastifyInstance } from 'fastify';
import { api, type ApiOptions } from '../api/api';
import { securityHeaders } from './securityHeaders';
import { serveWebApp } from './webApp';

interface SiteOptions {
  webRoot: string;
  speedServers: SpeedServer[];
  api: ApiOptions | null;
}

/**
 * Everything but the speed endpoints. Routes registered in this scope get the security headers,
 * and may share a path with a screen: a browser that navigates there gets the app.
 */
export async function site(scope: FastifyInstance, options: SiteOptions): Promise<void> {
  await scope.register(helmet, securityHeaders(options.speedServers));
  await serveWebApp(scope, options.webRoot);
  if (options.api) await scope.register(api, options.api);
}
