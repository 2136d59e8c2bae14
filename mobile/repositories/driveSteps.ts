import type { StepOutcome } from '@gaugelark/core/drive/driveRig';
import { streamTool } from '@gaugelark/core/ipTools/client';
import type { Session } from '@gaugelark/core/records/session';
import type { SequenceStep } from '@gaugelark/core/records/testSequence';
import { serverStepFigures, toolRequestFor } from '@gaugelark/core/sessions/serverStep';
import { forFieldWork } from '@gaugelark/core/sessions/phonePing';
import { measured, unmeasured, type StepFigures } from '@gaugelark/core/sessions/stepFigures';
import { readConnectivity } from '@/services/connectivity';
import { enginePlatform } from '@/services/enginePlatform';
import { recordingClock, withFineTicks } from '@/services/recordingClock';
import { readCredentials } from './credentials';
import { pingFromPhone } from './phonePing';
import { measureResult } from './speedTests';
import { failureOf } from './testFailure';

const platform = forFieldWork({ ...enginePlatform, clock: recordingClock });

async function runSpeedStep(
  { durationS }: SequenceStep,
  session: Session,
  signal: AbortSignal,
): Promise<StepOutcome> {
  try {
    const result = await measureResult({
      signal,
      platform,
      options: { durationS },
      sessionId: session.id,
      workOrderId: session.workOrderId ?? undefined,
      survivesBackground: true,
    });
    return { result, figures: { ...measured(result), resultId: result.id } };
  } catch (error) {
    return { figures: unmeasured(failureOf(error)) };
  }
}

/** Such a step comes only from a campaign, so it runs on that organisation's server. */
async function runServerStep(step: SequenceStep, signal: AbortSignal): Promise<StepFigures> {
  if (!(await readConnectivity()).connected) return unmeasured('offline', 'server');
  const credentials = await readCredentials();
  if (!credentials) return unmeasured('signedOut', 'server');
  const server = { platform, url: credentials.serverUrl, token: credentials.token };
  return serverStepFigures(await streamTool(server, toolRequestFor(step), { signal, onLine() {} }));
}

/** Runs one network step, on a clock that goes on in the background. */
export async function runDriveStep(
  step: SequenceStep,
  session: Session,
  signal: AbortSignal,
): Promise<StepOutcome> {
  if (step.type === 'speed') return withFineTicks(() => runSpeedStep(step, session, signal));
  const run = step.target === null ? pingFromPhone(signal, platform) : runServerStep(step, signal);
  return { figures: await run };
}
