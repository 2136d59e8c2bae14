import { randomUUID } from 'node:crypto';
import { link, readFile, rename, rm, writeFile } from 'node:fs/promises';

export const SECRET = 0o600;
export const PUBLIC = 0o644;

function ignoring(code: string): (error: NodeJS.ErrnoException) => null {
  return (error) => {
    if (error.code !== code) throw error;
    return null;
  };
}

export function readIfPresent(path: string): Promise<string | null> {
  return readFile(path, 'utf8').catch(ignoring('ENOENT'));
}

/** Writes a draft and then gives it the name, so that no reader ever sees half a file. */
async function publish(path: string, text: string, mode: number, move: typeof link): Promise<void> {
  const draft = `${path}.${randomUUID()}`;
  try {
    await writeFile(draft, text, { mode, flush: true });
    await move(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

export function replaceFile(path: string, text: string, mode: number): Promise<void> {
  return publish(path, text, mode, rename);
}

/** Creates the file unless another process just did, and answers what it holds either way. */
export async function createOnce(path: string, text: string, mode: number): Promise<string> {
  await publish(path, text, mode, link).catch(ignoring('EEXIST'));
  return readFile(path, 'utf8');
}
