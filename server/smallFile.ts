import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const MAX_BYTES = 1_000_000;

/** Reads a text file that a flag names. The wrong file, however large, is refused at once. */
export async function readSmallFile(path: string): Promise<string> {
  const bytes = await buffer(createReadStream(path, { end: MAX_BYTES }));
  if (bytes.length > MAX_BYTES) throw new Error('it is larger than 1 MB');
  return bytes.toString();
}
