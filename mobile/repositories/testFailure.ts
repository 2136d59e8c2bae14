import { SpeedTestError, type FailureCode } from '@gaugelark/core/speedtest/failure';

/** Why the app, and not the engine, refused or ended a test. */
export type StopCause =
  'noServer' | 'alreadyRunning' | 'offline' | 'disconnected' | 'networkChanged' | 'background';

export type TestFailure = FailureCode | StopCause | 'unexpected';

export class TestStoppedError extends Error {
  readonly code: StopCause;

  constructor(code: StopCause) {
    super(`The speed test was stopped: ${code}`);
    this.name = 'TestStoppedError';
    this.code = code;
  }
}

export function failureOf(error: unknown): TestFailure {
  const named = error instanceof SpeedTestError || error instanceof TestStoppedError;
  return named ? error.code : 'unexpected';
}
