import type { SecureContextOptions, Server } from 'node:tls';
import { reasonOf } from '../commandError';
import { readOperatorCertificate } from './operatorCertificate';
import { ensurePrivateCertificate } from './privateCertificate';

export type CertificateSource =
  | { certFile: string; keyFile: string }
  /** A private CA kept in `folder` signs for the machine's own addresses and these `names`. */
  | { folder: string; names: string[] };

const REFRESH_MS = 60 * 60 * 1000;

/** AES-128-GCM comes first: it costs both ends the least CPU a byte, and a test sends many. */
const POLICY: SecureContextOptions = {
  minVersion: 'TLSv1.2',
  honorCipherOrder: true,
  ciphers: [
    'TLS_AES_128_GCM_SHA256',
    'TLS_CHACHA20_POLY1305_SHA256',
    'TLS_AES_256_GCM_SHA384',
    'ECDHE+AES128+AESGCM',
    'ECDHE+CHACHA20',
    'ECDHE+AES256+AESGCM',
  ].join(':'),
};

export async function loadCredentials(source: CertificateSource): Promise<SecureContextOptions> {
  const identity =
    'folder' in source
      ? await ensurePrivateCertificate(source.folder, source.names)
      : await readOperatorCertificate(source.certFile, source.keyFile);
  return { ...POLICY, ...identity };
}

/** Takes up a renewed certificate, or one for a new address, without a restart. */
export function keepCredentialsFresh(server: Server, source: CertificateSource): void {
  const timer = setInterval(async () => {
    try {
      server.setSecureContext(await loadCredentials(source));
    } catch (error) {
      console.error(`Keeping the current certificate. ${reasonOf(error)}`);
    }
  }, REFRESH_MS).unref();
  server.once('close', () => clearInterval(timer));
}
