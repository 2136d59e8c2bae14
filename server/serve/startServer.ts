import type { Server as HttpsServer } from 'node:https';
import { isIPv6, type AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { ApiThread } from '../api/thread';
import { CommandError, reasonOf } from '../commandError';
import { prepareDataFolder } from '../dataFolder';
import { reachableAddresses } from '../machineAddresses';
import { keepCredentialsFresh, loadCredentials } from '../tls/credentials';
import type { ServerSettings } from './settings';

export interface RunningServer {
  url: string;
  /** The machine's other addresses, when it listens on all of them. */
  otherUrls: string[];
  close(): Promise<void>;
}

const LISTEN_ADVICE: Record<string, string> = {
  EADDRINUSE: 'the port is already in use. Choose another with --port',
  EACCES: 'permission denied. Ports below 1024 need extra rights; choose another with --port',
  EADDRNOTAVAIL: 'this machine does not have that address. Check --host',
  ENOTFOUND: 'that name is unknown. Check --host',
};

const authorityOf = (host: string, port: number): string =>
  `${isIPv6(host) ? `[${host}]` : host}:${port}`;

async function listen(app: FastifyInstance, host: string, port: number): Promise<number> {
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    const reason = LISTEN_ADVICE[(error as NodeJS.ErrnoException).code ?? ''] ?? reasonOf(error);
    throw new CommandError(`Cannot listen on ${authorityOf(host, port)}: ${reason}`);
  }
  return (app.server.address() as AddressInfo).port;
}

async function prepareApp(
  settings: ServerSettings,
  thread: ApiThread | null,
): Promise<FastifyInstance> {
  const { certificate, ipTools, local } = settings;
  const [{ createApp }, credentials] = await Promise.all([
    import('../app'),
    certificate && loadCredentials(certificate),
  ]);
  const app = createApp(settings, credentials, thread && { thread, ipTools, local });
  app.addHook('onClose', async () => thread?.close());
  await app.ready();
  return app;
}

async function startApp(
  settings: ServerSettings,
  thread: ApiThread | null,
): Promise<RunningServer> {
  const { host, certificate } = settings;
  // The database opens on its own thread while this one loads the rest.
  const [, app] = await Promise.all([
    thread?.run('ready').catch((error: Error) => Promise.reject(new CommandError(error.message))),
    prepareApp(settings, thread),
  ]);
  if (certificate) keepCredentialsFresh(app.server as HttpsServer, certificate);

  const port = await listen(app, host, settings.port);
  const urlOf = (name: string): string =>
    `${certificate ? 'https' : 'http'}://${authorityOf(name, port)}`;
  const [first = host, ...others] = reachableAddresses(host);
  return { url: urlOf(first), otherUrls: others.map(urlOf), close: () => app.close() };
}

export async function startServer(settings: ServerSettings): Promise<RunningServer> {
  await prepareDataFolder(settings.dataDir);
  const thread = settings.api && new ApiThread(settings.api);
  try {
    return await startApp(settings, thread);
  } catch (error) {
    await thread?.close();
    throw error;
  }
}
