import { streamTool, type ToolOutcome, type ToolWatcher } from '@gaugelark/core/ipTools/client';
import type { ToolRequest } from '@gaugelark/core/ipTools/request';
import { beginRun, failRun, withLine } from '@gaugelark/core/ipTools/runRecord';
import type { DiagnosticRun } from '@gaugelark/core/records/diagnosticRun';
import type { Owner } from '@gaugelark/core/storage/layout';
import { t } from 'i18next';
import { readConnectivity } from '@/services/connectivity';
import { enginePlatform } from '@/services/enginePlatform';
import { newId } from '@/services/ids';
import { currentOwner, loadIdentity } from '@/stores/identity';
import { loadPreferences } from '@/stores/preferences';
import { readCredentials, reportRefusedToken } from './credentials';
import { saveRun } from './diagnosticRuns';
import { serverUrlOf } from './preferences';

/** How much output a crash can lose. */
const SAVE_EVERY_MS = 2000;

export type IpToolOutcome = ToolOutcome | { kind: 'offline' | 'noServer' };

/**
 * Runs a tool on the member's server, or else on the one in Settings, and saves nothing. A `done`
 * outcome has the figures. It rejects only if the device's own storage cannot be read.
 */
export async function runIpTool(
  request: ToolRequest,
  { signal, onLine = () => undefined }: Partial<ToolWatcher> = {},
): Promise<IpToolOutcome> {
  const credentials = await readCredentials();
  const member = credentials ?? (await loadIdentity());
  const url = member?.serverUrl ?? serverUrlOf(await loadPreferences());
  if (url === null) return { kind: 'noServer' };
  const server = { platform: enginePlatform, url, token: credentials?.token ?? null };
  const outcome = await streamTool(server, request, { signal, onLine });
  if (outcome.kind === 'signedOut' && credentials) await reportRefusedToken(credentials);
  const offline = outcome.kind === 'unreachable' && !(await readConnectivity()).connected;
  return offline ? { kind: 'offline' } : outcome;
}

function endRun(run: DiagnosticRun, outcome: IpToolOutcome): DiagnosticRun {
  const endedAt = new Date().toISOString();
  if ('reason' in outcome) return failRun(run, outcome.reason, endedAt);
  const { kind } = outcome;
  if (kind === 'done' || kind === 'cancelled') return { ...run, status: kind, endedAt };
  return failRun(run, t(`ipTools:reasons.${kind}`), endedAt);
}

export interface EndedRun {
  run: DiagnosticRun;
  owner: Owner | null;
  outcome: IpToolOutcome;
}

/**
 * Runs a tool as a DiagnosticRun, stored as running from its first line. The caller saves the ended
 * run, and so can try that again. Null means that the scan needs confirming, and no run was made.
 */
export async function recordIpTool(
  request: ToolRequest,
  signal: AbortSignal,
  onChange: (run: DiagnosticRun) => void,
): Promise<EndedRun | null> {
  const owner = await currentOwner();
  let run = beginRun(newId(), request, new Date().toISOString());
  let saveDueMs = 0;
  onChange(run);
  const onLine = (line: string): void => {
    run = withLine(run, line);
    onChange(run);
    if (enginePlatform.clock.nowMs() < saveDueMs) return;
    saveDueMs = enginePlatform.clock.nowMs() + SAVE_EVERY_MS;
    // The last save holds all of this, and its failure is shown.
    saveRun(run, owner).catch(() => undefined);
  };
  const outcome = await runIpTool(request, { signal, onLine });
  return outcome.kind === 'unconfirmed' ? null : { run: endRun(run, outcome), owner, outcome };
}
