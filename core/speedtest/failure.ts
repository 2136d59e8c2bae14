/** Each way a test can fail, in the words the command prints. The app translates the codes. */
export const FAILURE_MESSAGES = {
  cancelled: 'Test cancelled',
  unreachable: 'Server unreachable',
  busy: 'The server is busy',
  rejected: 'The server refused the test',
  redirected: 'The request was redirected, perhaps to a sign-in page',
  intercepted: 'Something other than a speed server answered, perhaps a sign-in page',
  cached: 'A cache answered in place of the server',
  compressed: 'A proxy compressed the test data',
  buffered: 'A proxy is holding back the test data',
  truncated: 'The test data was cut short',
  stalled: 'The connection stalled',
  dropped: 'The connection dropped',
  interrupted: 'The test was interrupted by a pause of the device',
  dataLimit: 'The data limit is too low for this link',
} as const;

export type FailureCode = keyof typeof FAILURE_MESSAGES;

export class SpeedTestError extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode, cause?: unknown) {
    super(FAILURE_MESSAGES[code], { cause });
    this.name = 'SpeedTestError';
    this.code = code;
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is SpeedTestError {
  return error instanceof SpeedTestError && codes.includes(error.code);
}
