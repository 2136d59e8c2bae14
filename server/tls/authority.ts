import { X509Certificate } from 'node:crypto';
import { join } from 'node:path';
import { CommandError } from '../commandError';
import { daysLeft, joinIdentity, splitIdentity, type Identity } from './identity';
import { createOnce, PUBLIC, readIfPresent, replaceFile, SECRET } from './pemFiles';

export const authorityCertificatePath = (folder: string): string => join(folder, 'ca.pem');

/** Phones have the CA built in, so a new one is only ever made at the operator's choice. */
function unusable(folder: string, problem: string): CommandError {
  return new CommandError(
    `The private CA ${problem}. Restore ${folder} from a backup, or delete it to make a new CA that every client must be given`,
  );
}

function parseAuthority(folder: string, pem: string): Identity {
  try {
    return splitIdentity(pem);
  } catch {
    throw unusable(folder, 'has a damaged ca-key.pem');
  }
}

/** The private CA in this folder, created on first use. */
export async function ensureAuthority(folder: string): Promise<Identity> {
  const keyPath = join(folder, 'ca-key.pem');
  const published = await readIfPresent(authorityCertificatePath(folder));
  let pem = await readIfPresent(keyPath);
  if (pem === null) {
    if (published !== null) throw unusable(folder, 'has lost its ca-key.pem');
    const { issueAuthority } = await import('./issue');
    pem = await createOnce(keyPath, joinIdentity(await issueAuthority()), SECRET);
  }
  const authority = parseAuthority(folder, pem);
  if (daysLeft(new X509Certificate(authority.cert)) < 0) throw unusable(folder, 'has expired');
  if (published !== authority.cert) {
    await replaceFile(authorityCertificatePath(folder), authority.cert, PUBLIC);
  }
  return authority;
}
