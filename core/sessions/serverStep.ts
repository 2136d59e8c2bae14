import type { ToolOutcome } from '../ipTools/client';
import { MAX_PING_COUNT } from '../ipTools/limits';
import type { ToolRequest } from '../ipTools/request';
import { labelSchema } from '../records/fields';
import type { SequenceStep } from '../records/testSequence';
import { measured, unmeasured, type StepFigures } from './stepFigures';

/** For a step with a target. A ping sends one packet for each second of its step. */
export function toolRequestFor({ type, target, durationS }: SequenceStep): ToolRequest {
  const host = target ?? '';
  if (type === 'dns') return { tool: 'dns', host, recordType: 'A' };
  return { tool: 'ping', host, count: Math.min(durationS, MAX_PING_COUNT) };
}

/** Takes the tool's outcome, or the name of what kept it from having one. */
export function serverStepFigures(outcome: ToolOutcome | { kind: string }): StepFigures {
  if ('latencyMs' in outcome) return measured(outcome, 'server');
  const figures = unmeasured(outcome.kind === 'foreign' ? 'intercepted' : outcome.kind, 'server');
  if (!('reason' in outcome) || outcome.kind === 'signedOut') return figures;
  return {
    ...figures,
    outcome: outcome.kind === 'failed' ? 'failed' : 'refused',
    reason: outcome.reason.slice(0, labelSchema.maxLength ?? undefined),
  };
}
