import { getSystemErrorMap } from 'node:util';

/** A failure that the operator can mend. The command prints its message alone, with no stack. */
export class CommandError extends Error {}

/** The cause of a failed system call in plain words, such as "permission denied". */
export function reasonOf(error: unknown): string {
  const { errno = 0, message } = error as NodeJS.ErrnoException;
  return getSystemErrorMap().get(errno)?.[1] ?? message;
}

/** Runs one step, and reports its failure as "<what went wrong>: <why>". */
export async function explained<T>(what: string, step: () => T | Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (cause) {
    if (cause instanceof CommandError) throw cause;
    throw new CommandError(`${what}: ${reasonOf(cause)}`, { cause });
  }
}
