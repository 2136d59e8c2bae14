// The certificate library reads decorator metadata as it loads.
import 'reflect-metadata';
import { createPrivateKey, KeyObject, randomBytes } from 'node:crypto';
import { isIP } from 'node:net';
import * as x509 from '@peculiar/x509';
import { DAY_MS, type Identity } from './identity';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const AUTHORITY_DAYS = 20 * 365;

/** Within the 398 days that Apple and Chromium allow even a public certificate. */
const SERVER_DAYS = 365;

interface Signer {
  name: string;
  privateKey: CryptoKey;
  publicKey: x509.PublicKey;
}

/** Makes a key and its certificate, which signs itself if there is no `signer`. */
async function issue(
  subject: string,
  days: number,
  extensions: x509.Extension[],
  signer?: Signer,
): Promise<Identity> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: signer?.name ?? subject,
    // A day early, for phones whose clocks run behind.
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + days * DAY_MS),
    publicKey: keys.publicKey,
    signingKey: (signer ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      ...extensions,
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      await x509.AuthorityKeyIdentifierExtension.create((signer ?? keys).publicKey),
    ],
  });
  return {
    cert: `${certificate.toString('pem')}\n`,
    key: KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}

async function signerOf(authority: Identity): Promise<Signer> {
  const { subject, publicKey } = new x509.X509Certificate(authority.cert);
  const jwk = createPrivateKey(authority.key).export({ format: 'jwk' });
  const privateKey = await crypto.subtle.importKey('jwk', jwk, ALGORITHM, false, ['sign']);
  return { name: subject, privateKey, publicKey };
}

export function issueAuthority(): Promise<Identity> {
  // The suffix tells two servers' CAs apart in one trust store.
  return issue(`CN=Gaugelark private CA ${randomBytes(4).toString('hex')}`, AUTHORITY_DAYS, [
    new x509.BasicConstraintsExtension(true, 0, true),
    new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign | x509.KeyUsageFlags.cRLSign, true),
  ]);
}

/** iOS demands the server-authentication usage, and reads names from this extension alone. */
export async function issueServerCertificate(
  authority: Identity,
  names: string[],
): Promise<Identity> {
  const extensions = [
    new x509.BasicConstraintsExtension(false, undefined, true),
    new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
    new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
    new x509.SubjectAlternativeNameExtension(
      names.map((value): x509.JsonGeneralName => ({ type: isIP(value) ? 'ip' : 'dns', value })),
    ),
  ];
  return issue('CN=Gaugelark server', SERVER_DAYS, extensions, await signerOf(authority));
}
