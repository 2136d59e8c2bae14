import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { REQUEST_PROBLEMS } from '@gaugelark/core/ipTools/limits';
import {
  EVENTS_TYPE,
  refusalSchema,
  RUN_PATH,
  toolEventSchema,
} from '@gaugelark/core/ipTools/protocol';
import { toolRequestSchema, type ToolRequest } from '@gaugelark/core/ipTools/request';
import type { FastifyInstance, FastifyRequest, FastifySchemaValidationError } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { Refusal } from '../api/refusal';
import { machineAddresses } from '../machineAddresses';
import { Places, TOOL_LIMITS, type Caller, type ToolLimits } from './allowance';
import { eventWriter, lifetimeOf } from './eventStream';
import { SYSTEM_PROBERS, type Probers } from './probers';
import { dnsResolver, isPublicServer, type Resolve } from './resolver';
import { runTool } from './run';
import type { IpToolsSettings } from './settings';

export interface IpToolsOptions extends IpToolsSettings {
  /** `--local`: no sign-in, no quota, and loopback and private ranges are in reach. */
  local: boolean;
  /** The member whose token the request bears, or null if it bears none that is valid. */
  authenticate(request: FastifyRequest): Promise<{ userId: string } | null>;
  resolve?: Resolve;
  probers?: Probers;
  limits?: ToolLimits;
}

const CALLER = 'ipToolsCaller';
const MAX_BODY_BYTES = 16 * 1024;
const callerOf = (request: FastifyRequest): Caller => request.getDecorator<Caller>(CALLER);
const toolOf = (request: FastifyRequest): string => (request.body as ToolRequest).tool;

const SCHEMA = {
  operationId: 'runIpTool',
  security: [{ token: [] }],
  summary: 'Run ping, traceroute, a DNS lookup or a port scan from the server',
  description:
    'Streams one JSON event a line. Closing the connection cancels the run. ' +
    'A scan outside private ranges gets 428 until it is sent with `confirmed`.',
  body: toolRequestSchema,
  response: {
    200: { content: { [EVENTS_TYPE]: { schema: toolEventSchema } } },
    ...Object.fromEntries([400, 401, 403, 428, 429, 503].map((status) => [status, refusalSchema])),
  },
};

function describeProblem([first]: FastifySchemaValidationError[]): Error {
  const { instancePath = '', message = '' } = first ?? {};
  const known: Record<string, string> = REQUEST_PROBLEMS;
  return new Error(`${instancePath.slice(1) || 'body'}: ${known[message] ?? message}`);
}

async function identify(request: FastifyRequest, options: IpToolsOptions): Promise<Caller> {
  if (options.local) return { key: 'operator', trusted: true };
  const member = await options.authenticate(request);
  if (member) return { key: `member ${member.userId}`, trusted: true };
  if (options.open) return { key: `address ${normalizeIP(request.ip)}`, trusted: false };
  throw new Refusal(401, 'Sign in to use the IP tools on this server');
}

function limitRate(app: FastifyInstance, limits: ToolLimits, local: boolean): PromiseLike<unknown> {
  return app.register(rateLimit, {
    hook: 'preHandler',
    timeWindow: limits.periodMs,
    allowList: () => local,
    keyGenerator: (request) => `${toolOf(request)} ${callerOf(request).key}`,
    max(request) {
      const quota = callerOf(request).trusted ? limits.member : limits.stranger;
      return toolOf(request) === 'portscan' ? quota.scans : quota.runs;
    },
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(429, `You have used this tool too often. Try again in ${after}`),
  });
}

export async function ipToolsRoutes(app: FastifyInstance, options: IpToolsOptions): Promise<void> {
  const { local, probers = SYSTEM_PROBERS, limits = TOOL_LIMITS } = options;
  const resolve = options.resolve ?? dnsResolver(options.dnsServer);
  const publicDns = isPublicServer(options.dnsServer);
  const places = new Places(limits.atOnce);

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.decorateRequest(CALLER, null);
  app.addHook('onRequest', async (request) => {
    request.setDecorator(CALLER, await identify(request, options));
  });
  await limitRate(app, limits, local);

  app.post<{ Body: ToolRequest }>(
    RUN_PATH,
    { schema: SCHEMA, schemaErrorFormatter: describeProblem, bodyLimit: MAX_BODY_BYTES },
    async (request, reply) => {
      const caller = callerOf(request);
      const privateRanges = caller.trusted ? options.privateRanges : [];
      const reach = { local, privateRanges, publicDns, ownAddresses: machineAddresses() };
      const release = places.take(caller);
      const signal = lifetimeOf(reply, limits.deadlineMs);
      const emit = eventWriter(reply);
      await runTool(request.body, { resolve, probers, reach, signal, emit }).finally(release);
      return reply;
    },
  );
}
