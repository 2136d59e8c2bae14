import { createPrivateKey, X509Certificate } from 'node:crypto';

/** A certificate and its private key, in PEM. */
export interface Identity {
  cert: string;
  key: string;
}

export const DAY_MS = 24 * 60 * 60 * 1000;

export function daysLeft(certificate: X509Certificate): number {
  return (Date.parse(certificate.validTo) - Date.now()) / DAY_MS;
}

/** One file holds both halves, so that no crash or second process can leave them mismatched. */
export function joinIdentity({ key, cert }: Identity): string {
  return key + cert;
}

export function splitIdentity(pem: string): Identity {
  return {
    cert: new X509Certificate(pem).toString(),
    key: createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}
