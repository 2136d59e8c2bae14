import { MAX_HOPS, RECORD_TYPES } from '@gaugelark/core/ipTools/limits';
import { parsePorts } from '@gaugelark/core/ipTools/ports';
import { toolRequestSchema } from '@gaugelark/core/ipTools/request';
import { DIAGNOSTIC_TOOLS } from '@gaugelark/core/records/diagnosticRun';
import { z } from 'zod';

const typedSchema = z.object({
  tool: z.enum(DIAGNOSTIC_TOOLS),
  host: z.string(),
  count: z.string(),
  maxHops: z.string(),
  recordType: z.enum(RECORD_TYPES),
  ports: z.string(),
});
export type TypedValues = z.infer<typeof typedSchema>;

export const BLANK_FORM: TypedValues = {
  tool: 'ping',
  host: '',
  count: '4',
  maxHops: String(MAX_HOPS),
  recordType: 'A',
  ports: '',
};

function wholeNumber(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Turns typed text into a request, by the server's own schema. Other tabs' fields play no part. */
export const toolFormSchema = typedSchema.transform((typed, context) => {
  const ports = parsePorts(typed.ports);
  const request = toolRequestSchema.safeParse({
    ...typed,
    count: wholeNumber(typed.count),
    maxHops: wholeNumber(typed.maxHops),
    ports,
  });
  for (const { path, message } of request.error?.issues ?? []) {
    const unreadPorts = path[0] === 'ports' && typeof ports === 'string';
    context.addIssue({ code: 'custom', path, message: unreadPorts ? ports : message });
  }
  return request.data ?? z.NEVER;
});
