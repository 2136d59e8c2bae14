import { createPrivateKey, X509Certificate } from 'node:crypto';
import { createSecureContext } from 'node:tls';
import { CommandError, explained } from '../commandError';
import { readSmallFile } from '../smallFile';
import { daysLeft, type Identity } from './identity';

function decode<T>(parse: () => T, problem: string): T {
  try {
    return parse();
  } catch (cause) {
    // OpenSSL's own words, such as "DECODER routines::unsupported", would not help the operator.
    throw new CommandError(problem, { cause });
  }
}

/** Reads the files behind `--cert` and `--key`, and refuses a pair that no client would accept. */
export async function readOperatorCertificate(
  certFile: string,
  keyFile: string,
): Promise<Identity> {
  const read = (what: string, file: string): Promise<string> =>
    explained(`Cannot read the ${what} ${file}`, () => readSmallFile(file));
  const cert = await read('certificate', certFile);
  const key = await read('key', keyFile);

  const leaf = decode(() => new X509Certificate(cert), `${certFile} is not a PEM certificate`);
  const privateKey = decode(
    () => createPrivateKey({ key, passphrase: '' }),
    `${keyFile} is not an unencrypted PEM private key`,
  );
  if (!leaf.checkPrivateKey(privateKey)) {
    throw new CommandError(`The key ${keyFile} does not match the certificate ${certFile}`);
  }
  if (daysLeft(leaf) < 0) {
    throw new CommandError(`The certificate ${certFile} expired on ${leaf.validTo}`);
  }
  await explained(`Cannot use the certificate ${certFile}`, () =>
    createSecureContext({ cert, key }),
  );
  return { cert, key };
}
