import type { SecureContextOptions } from 'node:tls';
import Fastify, { type FastifyInstance } from 'fastify';
import type { ApiOptions } from './api/api';
import { createListener, TIMEOUTS, type Timeouts } from './http/listener';
import { refuseForeignRequests } from './http/localGuard';
import { replyNotFound, replyWithError } from './http/errors';
import { speedtestRoutes, type SpeedtestSettings } from './speedtest/routes';
import { site } from './web/site';

export interface AppSettings {
  speedtest: SpeedtestSettings;
  /** The built web app, or null to serve the speed endpoints alone. */
  webRoot: string | null;
  /** Answer only this computer's own pages and programs. */
  local: boolean;
  /** The addresses and ranges whose X-Forwarded-* headers are believed. */
  trustedProxies: string[];
  timeouts?: Timeouts;
}

/** Takes the place of Ajv and Fastify's serializer, which are slow to load and check nothing here. */
const noCompiler = () => (): never => {
  throw new Error('A scope whose routes have schemas must set its own compilers');
};

/** The whole backend, not yet listening. It keeps no log of requests. */
export function createApp(
  settings: AppSettings,
  credentials: SecureContextOptions | null,
  api: ApiOptions | null = null,
): FastifyInstance {
  const { webRoot, trustedProxies, timeouts = TIMEOUTS } = settings;
  const listener = createListener(credentials, timeouts);
  const app = Fastify({
    serverFactory: (handler) => listener.server.on('request', handler),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: replyWithError,
    schemaController: {
      compilersFactory: { buildValidator: noCompiler, buildSerializer: noCompiler },
    },
  });
  app.addHook('preClose', async () => listener.dropConnections());
  app.setErrorHandler(replyWithError);
  if (settings.local) app.addHook('onRequest', refuseForeignRequests);

  // A scope of their own keeps the site's hooks and headers off the probes.
  app.register(speedtestRoutes, settings.speedtest);
  if (webRoot === null) app.setNotFoundHandler(replyNotFound);
  else app.register(site, { webRoot, speedServers: settings.speedtest.otherServers, api });
  return app;
}
