import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { splitAddress } from '../address/serverAddress';
import {
  HIGHEST_PORT,
  MAX_HOPS,
  MAX_PING_COUNT,
  MAX_PORTS,
  RECORD_TYPES,
  type RequestProblem,
} from './limits';

const HOST_PROBLEMS = {
  empty: 'noHost',
  invalid: 'badHost',
  credentials: 'hostCredentials',
} as const satisfies Record<string, RequestProblem>;

const problem = (error: RequestProblem): { error: RequestProblem } => ({ error });

/** Takes a host as people paste it, a whole URL included, and gives its one plain spelling. */
export const hostSchema = z.string(problem('noHost')).transform((text, context) => {
  const parts = splitAddress(text);
  if (typeof parts !== 'string') return parts.host;
  context.addIssue({ code: 'custom', message: HOST_PROBLEMS[parts] });
  return z.NEVER;
});

const upTo = (max: number, code: RequestProblem): z.ZodInt => z.int(problem(code)).min(1).max(max);

export const toolRequestSchema = z.discriminatedUnion('tool', [
  z.object({ tool: z.literal('ping'), host: hostSchema, count: upTo(MAX_PING_COUNT, 'badCount') }),
  z.object({ tool: z.literal('traceroute'), host: hostSchema, maxHops: upTo(MAX_HOPS, 'badHops') }),
  z.object({
    tool: z.literal('dns'),
    host: hostSchema.refine((host) => !ipaddr.isValid(host), problem('notAName')),
    recordType: z.enum(RECORD_TYPES),
  }),
  z.object({
    tool: z.literal('portscan'),
    host: hostSchema,
    ports: z
      .array(upTo(HIGHEST_PORT, 'badPort'), problem('noPorts'))
      .min(1)
      .max(MAX_PORTS, problem('tooManyPorts')),
    confirmed: z.boolean().optional().describe('The user may test this host'),
  }),
]);
export type ToolRequest = z.infer<typeof toolRequestSchema>;
