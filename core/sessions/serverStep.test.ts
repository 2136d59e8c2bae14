import { expect, it } from 'vitest';
import { toolRequestSchema } from '../ipTools/request';
import { serverStepFigures, toolRequestFor } from './serverStep';

it.each(['ping', 'dns'] as const)('asks the server for a %s within its limits', (type) => {
  const request = toolRequestFor({ type, durationS: 3600, target: 'a.test' });
  expect(toolRequestSchema.parse(request)).toMatchObject({ tool: type, host: 'a.test' });
});

it.each([
  [
    { kind: 'done', latencyMs: 3, lossPct: 0 },
    { outcome: 'done', latencyMs: 3 },
  ],
  [{ kind: 'offline' }, { outcome: 'failed', lossPct: 100 }],
  [{ kind: 'unreachable' }, { outcome: 'failed', lossPct: null }],
  [
    { kind: 'refused', reason: 'Busy' },
    { outcome: 'refused', reason: 'Busy', lossPct: null },
  ],
  [
    { kind: 'failed', reason: 'x'.repeat(999) },
    { outcome: 'failed', reason: 'x'.repeat(200) },
  ],
] as const)('logs outcome %# as measured from the server', (outcome, figures) => {
  expect(serverStepFigures(outcome)).toMatchObject({ ...figures, measuredFrom: 'server' });
});
