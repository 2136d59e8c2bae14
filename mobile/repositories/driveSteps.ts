import type { StepOutcome } from '@gaugelark/core/drive/driveRig';
import type { Session } from '@gaugelark/core/records/session';
import type { SequenceStep } from '@gaugelark/core/records/testSequence';
import { serverStepFigures, toolRequestFor } from '@gaugelark/core/sessions/serverStep';
import { forFieldWork } from '@gaugelark/core/sessions/phonePing';
import {
  measured,
  unmeasured,
  wentUnanswered,
  type StepFigures,
} from '@gaugelark/core/sessions/stepFigures';
import { runScoped } from '@gaugelark/core/speedtest/scope';
import { readConnectivity } from '@/services/connectivity';
import { enginePlatform } from '@/services/enginePlatform';
import { recordingClock, withFineTicks } from '@/services/recordingClock';
import { runIpTool } from './ipTools';
import { pingFromPhone } from './phonePing';
import { measureResult } from './speedTests';
import { failureOf } from './testFailure';

/** The longest ping takes 50 s. */
const SERVER_STEP_LIMIT_MS = 70_000;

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

/** The runner's own time limit stands still in Android's background, so this one backs it up. */
async function runServerStep(step: SequenceStep, signal: AbortSignal): Promise<StepFigures> {
  const outcome = await runScoped(recordingClock, signal, (scope) => {
    scope.failAfter(SERVER_STEP_LIMIT_MS, 'stalled');
    return runIpTool(toolRequestFor(step), { signal: scope.signal });
  }).catch((error: unknown) => ({ kind: failureOf(error) }));
  return serverStepFigures(outcome);
}

async function runStep(
  step: SequenceStep,
  session: Session,
  signal: AbortSignal,
): Promise<StepOutcome> {
  if (step.type === 'speed') return withFineTicks(() => runSpeedStep(step, session, signal));
  const run = step.target === null ? pingFromPhone(signal, platform) : runServerStep(step, signal);
  return { figures: await run };
}

/** Runs one network step, on a clock that goes on in the background. */
export async function runDriveStep(
  step: SequenceStep,
  session: Session,
  signal: AbortSignal,
): Promise<StepOutcome> {
  const outcome = await runStep(step, session, signal);
  const lostMeanwhile = wentUnanswered(outcome.figures) && !(await readConnectivity()).connected;
  if (!lostMeanwhile) return outcome;
  return { figures: unmeasured('disconnected', outcome.figures.measuredFrom) };
}
