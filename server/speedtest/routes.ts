import { isLoopbackUrl } from '@gaugelark/core/address/serverAddress';
import { systemClock } from '@gaugelark/core/clock';
import {
  ECHO_HEADER,
  echoQuerySchema,
  SPEEDTEST_PATHS,
  type SpeedServer,
} from '@gaugelark/core/speedtest/protocol';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Crowd, CROWD_LIMITS, type CrowdLimits } from './crowd';
import { sendDownload } from './download';
import { queryOf, TRANSFER_DEADLINES, type TransferDeadlines } from './exchange';
import { Uploads } from './upload';

export interface SpeedtestSettings {
  id: string;
  name: string;
  otherServers: SpeedServer[];
  limits?: CrowdLimits;
  deadlines?: TransferDeadlines;
}

/** Few and short, since a probe's own bytes add to its round trip on a slow link. */
function setHeaders(request: FastifyRequest, reply: FastifyReply): void {
  reply.raw.sendDate = false;
  reply.header('cache-control', 'no-store');
  if (request.headers.origin !== undefined) {
    // The endpoints hold nothing private, and any Gaugelark web app may be told to use them.
    reply.header('access-control-allow-origin', '*');
    reply.header('access-control-expose-headers', '*');
    reply.header('timing-allow-origin', '*');
  }
  const { n } = queryOf(request, echoQuerySchema);
  if (n !== undefined) reply.header(ECHO_HEADER, n);
}

/** The address that the client used. Off loopback that had TLS, even if a proxy ended it. */
function ownUrl({ protocol, host }: FastifyRequest): string {
  return `${isLoopbackUrl(host) ? protocol : 'https'}://${host}`;
}

export async function speedtestRoutes(
  app: FastifyInstance,
  settings: SpeedtestSettings,
): Promise<void> {
  const {
    id,
    name,
    otherServers,
    limits = CROWD_LIMITS,
    deadlines = TRANSFER_DEADLINES,
  } = settings;
  const host = { crowd: new Crowd(limits, systemClock.nowMs), deadlines };
  const uploads = new Uploads(host);
  const streamed = { exposeHeadRoute: false };

  app.addHook('onRequest', (request, reply, done) => {
    setHeaders(request, reply);
    done();
  });
  // An upload's body is counted, whatever it claims to be, and never parsed.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.get(SPEEDTEST_PATHS.servers, (request): SpeedServer[] => [
    { id, name, url: ownUrl(request), self: true },
    ...otherServers,
  ]);
  app.get(SPEEDTEST_PATHS.ping, (_request, reply) => void reply.code(204).send());
  app.get(SPEEDTEST_PATHS.download, streamed, (request, reply) =>
    sendDownload(host, request, reply),
  );
  app.get(SPEEDTEST_PATHS.timeline, streamed, (request, reply) =>
    uploads.streamTimeline(request, reply),
  );
  app.post(SPEEDTEST_PATHS.upload, (request, reply) => uploads.receive(request, reply));
}
