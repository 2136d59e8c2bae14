import i18next from 'i18next';

/**
 * `signedOut` is a 401, or no token to send. `refused` is any other error that the server
 * explained. `foreign` is a redirect, or a reply that is not what the endpoint promises.
 */
export type CallProblem =
  'offline' | 'unreachable' | 'cancelled' | 'signedOut' | 'refused' | 'foreign';

/** A call that failed. Its message is fit to show: the server's own words where it gave any. */
export class CallFailure extends Error {
  readonly problem: CallProblem;
  /** The HTTP status of a refusal. */
  readonly status: number | null;

  constructor(problem: CallProblem, refusal?: { status: number; message: string }) {
    super(refusal?.message ?? i18next.t(`signIn:calls.${problem}`));
    this.name = 'CallFailure';
    this.problem = problem;
    this.status = refusal?.status ?? null;
  }
}

export function failedAs(error: unknown, problem: CallProblem): error is CallFailure {
  return error instanceof CallFailure && error.problem === problem;
}

const FINAL_STATUSES = [400, 403, 404, 409, 413];

/** The server understood and said no, so making the same call later will not help. */
export function isFinalRefusal(error: unknown): error is CallFailure {
  return failedAs(error, 'refused') && FINAL_STATUSES.includes(error.status ?? 0);
}
