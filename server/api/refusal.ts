import type { z } from 'zod';

/** A request that is turned down, with a message for its sender. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

/** The first problem, after the name of its field. */
export function describeProblem({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

/** Another organisation's things are as absent as those that never were. */
export function notFound(thing: string): () => Refusal {
  return () => new Refusal(404, `There is no such ${thing}`);
}
