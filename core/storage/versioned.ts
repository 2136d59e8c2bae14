import { z } from 'zod';

/** At most 750 KB as UTF-8. Android cannot read back a row of about 2 MB. */
export const MAX_VALUE_LENGTH = 250_000;

const STORAGE_PROBLEMS = {
  newer: 'This data was saved by a newer version of the app',
  tooLarge: 'The record is too large to store',
  otherOwner: 'The record belongs to another member',
} as const;

export type StorageProblem = keyof typeof STORAGE_PROBLEMS;

export class StorageError extends Error {
  readonly problem: StorageProblem;

  constructor(problem: StorageProblem) {
    super(STORAGE_PROBLEMS[problem]);
    this.name = 'StorageError';
    this.problem = problem;
  }
}

export type Decoded<T> =
  | { state: 'ok'; data: T }
  | { state: 'missing' }
  | { state: 'newer' }
  | { state: 'damaged'; text: string };

/** The one shape that every version, past and future, keeps. */
const stampSchema = z.object({ version: z.int().min(1), data: z.unknown().optional() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function decode<T>(
  text: string | null | undefined,
  version: number,
  schema: z.ZodType<T>,
): Decoded<T> {
  if (text === null || text === undefined) return { state: 'missing' };
  const stamp = stampSchema.safeParse(parseJson(text));
  if (!stamp.success) return { state: 'damaged', text };
  if (stamp.data.version > version) return { state: 'newer' };
  const parsed = schema.safeParse(stamp.data.data);
  return parsed.success ? { state: 'ok', data: parsed.data } : { state: 'damaged', text };
}

export function encode(version: number, data: unknown): string {
  const text = JSON.stringify({ version, data });
  if (text.length > MAX_VALUE_LENGTH) throw new StorageError('tooLarge');
  return text;
}

/** Where the text of a damaged value is kept. */
export function setAsideKey(key: string): string {
  return `damaged/${key}`;
}
