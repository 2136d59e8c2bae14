import { X509Certificate } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { isIP } from 'node:net';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { canonicalHost } from '@gaugelark/core/address/serverAddress';
import { explained } from '../commandError';
import { machineAddresses, reachableAddresses } from '../machineAddresses';
import { ensureAuthority } from './authority';
import { daysLeft, joinIdentity, splitIdentity, type Identity } from './identity';
import { readIfPresent, replaceFile, SECRET } from './pemFiles';

const RENEW_DAYS_BEFORE_EXPIRY = 30;

function namesToCover(extraNames: string[]): string[] {
  const machine = hostname();
  const multicastName = `${machine.split('.', 1)[0]}.local`;
  const all = [machine, multicastName, 'localhost', ...machineAddresses()];
  const names = [...extraNames.flatMap(reachableAddresses), ...all].map(canonicalHost);
  return [...new Set(names.filter((name) => name !== null))].sort();
}

function covers(certificate: X509Certificate, name: string): boolean {
  return (isIP(name) ? certificate.checkIP(name) : certificate.checkHost(name)) !== undefined;
}

/** The saved identity, unless it is damaged, near its end, from another CA or for other names. */
function reusable(pem: string, authority: Identity, names: string[]): Identity | null {
  try {
    const certificate = new X509Certificate(pem);
    const fits =
      daysLeft(certificate) > RENEW_DAYS_BEFORE_EXPIRY &&
      Date.parse(certificate.validFrom) <= Date.now() &&
      certificate.verify(new X509Certificate(authority.cert).publicKey) &&
      certificate.subjectAltName?.split(', ').length === names.length &&
      names.every((name) => covers(certificate, name));
    return fits ? splitIdentity(pem) : null;
  } catch {
    return null;
  }
}

/** A certificate from the private CA for this machine and `extraNames`, renewed when needed. */
export function ensurePrivateCertificate(folder: string, extraNames: string[]): Promise<Identity> {
  return explained(`Cannot keep the private CA in ${folder}`, async () => {
    await mkdir(folder, { recursive: true });
    const authority = await ensureAuthority(folder);
    const names = namesToCover(extraNames);
    const path = join(folder, 'server-key.pem');
    const saved = reusable((await readIfPresent(path)) ?? '', authority, names);
    if (saved) return saved;

    const { issueServerCertificate } = await import('./issue');
    const issued = await issueServerCertificate(authority, names);
    await replaceFile(path, joinIdentity(issued), SECRET);
    return issued;
  });
}
