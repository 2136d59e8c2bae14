import { getSystemErrorMap } from 'node:util';

const KEPT_AT_EACH_END = 250;

/** A failure that the operator can mend. The command prints its message alone, with no stack. */
export class CommandError extends Error {
  /** The message may quote any input, and still stays one short line that steers no terminal. */
  constructor(message: string, options?: ErrorOptions) {
    const line = message.replace(/\p{Cc}+/gu, ' ');
    const ends = `${line.slice(0, KEPT_AT_EACH_END)}…${line.slice(-KEPT_AT_EACH_END)}`;
    super(ends.length < line.length ? ends : line, options);
  }
}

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
