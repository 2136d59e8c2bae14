import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

export const DIAGNOSTIC_TOOLS = ['ping', 'traceroute', 'dns', 'portscan'] as const;
export const MAX_OUTPUT_LENGTH = 65_536;

export const diagnosticRunSchema = z.object({
  id: idSchema,
  tool: z.enum(DIAGNOSTIC_TOOLS),
  target: z.string().max(253),
  params: z.object({
    count: z.int().optional(),
    maxHops: z.int().optional(),
    recordType: z.string().max(10).optional(),
    ports: z.array(z.int()).max(100).optional(),
  }),
  /** The lines as they came, and for a failed run its reason as the last. */
  output: z.string().max(MAX_OUTPUT_LENGTH),
  status: z.enum(['running', 'done', 'failed', 'cancelled']),
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
});
export type DiagnosticRun = z.infer<typeof diagnosticRunSchema>;
