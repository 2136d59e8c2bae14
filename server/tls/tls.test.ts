import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { connect, type ConnectionOptions } from 'node:tls';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { machineAddresses } from '../machineAddresses';
import { tempFolder, writeFiles } from '../testing/folders';
import { rawRequest } from '../testing/rawClient';
import { startTestServer } from '../testing/testServer';
import { DAY_MS } from './identity';
import { issueAuthority, issueServerCertificate } from './issue';
import { ensurePrivateCertificate } from './privateCertificate';

afterEach(() => void vi.useRealTimers());

const caIn = (folder: string) => readFileSync(join(folder, 'ca.pem'), 'utf8');

function moveClock(days: number) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + days * DAY_MS });
}

async function handshake(url: string, options: ConnectionOptions) {
  const socket = connect({ host: '127.0.0.1', port: Number(new URL(url).port), ...options });
  await once(socket, 'secureConnect');
  const agreed = { cipher: socket.getCipher().standardName, protocol: socket.alpnProtocol };
  socket.destroy();
  return agreed;
}

describe('a server with a private CA', () => {
  async function start() {
    const folder = join(tempFolder(), 'tls');
    const { url } = await startTestServer({ certificate: { folder, names: ['speed.example'] } });
    return { url, folder, ca: caIn(folder) };
  }

  it('is verified by clients that trust the CA, under its own names only', async () => {
    const { url, ca } = await start();
    const ping = `${url}/speedtest/ping`;
    for (const servername of [undefined, 'localhost', 'speed.example']) {
      expect((await rawRequest(ping, { ca, servername })).status).toBe(204);
    }
    await expect(rawRequest(ping, { ca, servername: 'other.example' })).rejects.toThrow('altnames');
    await expect(rawRequest(ping)).rejects.toThrow('unable to verify');
    await expect(rawRequest(ping.replace('https', 'http'))).rejects.toThrow();
  });

  it.each([
    ['TLSv1.3', 'TLS_AES_128_GCM_SHA256'],
    ['TLSv1.2', 'TLS_ECDHE_ECDSA_WITH_AES_128_GCM_SHA256'],
  ] as const)('agrees on HTTP/1.1 and AES-128-GCM over %s', async (maxVersion, cipher) => {
    const { url, ca } = await start();
    const agreed = await handshake(url, { ca, maxVersion, ALPNProtocols: ['h2', 'http/1.1'] });
    expect(agreed).toEqual({ cipher, protocol: 'http/1.1' });
  });

  it('keeps keys from other users, and out of the file that is handed round', async () => {
    const { folder, ca } = await start();
    expect(readdirSync(folder).sort()).toEqual(['ca-key.pem', 'ca.pem', 'server-key.pem']);
    for (const name of ['ca-key.pem', 'server-key.pem']) {
      expect(statSync(join(folder, name)).mode & 0o777).toBe(0o600);
    }
    expect(ca).not.toContain('PRIVATE KEY');
  });
});

describe('the private certificate', () => {
  it("covers the machine's addresses, within what iOS accepts", async () => {
    const { cert } = await ensurePrivateCertificate(tempFolder(), ['0.0.0.0', '2001:db8::7']);
    const leaf = new X509Certificate(cert);
    for (const address of [...machineAddresses(), '2001:db8::7']) {
      expect(leaf.checkIP(address)).toBe(address);
    }
    expect(leaf.checkIP('0.0.0.0')).toBeUndefined();
    expect(leaf.keyUsage).toEqual(['1.3.6.1.5.5.7.3.1']);
    expect(leaf.ca).toBe(false);
    expect(leaf.serialNumber).toMatch(/^[\dA-F]{16,40}$/);
    expect(Date.parse(leaf.validTo) - Date.parse(leaf.validFrom)).toBeLessThan(398 * DAY_MS);
  });

  it('is reused while it fits', async () => {
    const folder = tempFolder();
    const first = await ensurePrivateCertificate(folder, ['a.example']);
    moveClock(300);
    expect(await ensurePrivateCertificate(folder, ['a.example'])).toEqual(first);
  });

  it.each<[string, string[], (folder: string) => void]>([
    ['its end is near', ['a.example'], () => moveClock(340)],
    ['the clock was set back', ['a.example'], () => moveClock(-5)],
    ['a name changes', ['b.example'], () => {}],
    ['a name is dropped', [], () => {}],
    ['it is damaged', ['a.example'], (folder) => writeFiles(folder, { 'server-key.pem': 'x' })],
  ])('is renewed under the same CA when %s', async (_case, names, change) => {
    const folder = tempFolder();
    const first = await ensurePrivateCertificate(folder, ['a.example']);
    const ca = caIn(folder);
    change(folder);
    const second = await ensurePrivateCertificate(folder, names);
    expect(second.cert).not.toBe(first.cert);
    expect(caIn(folder)).toBe(ca);
    expect(new X509Certificate(second.cert).verify(new X509Certificate(ca).publicKey)).toBe(true);
  });

  it('comes from one CA when several servers start at once', async () => {
    const folder = tempFolder();
    const issued = await Promise.all([1, 2, 3].map(() => ensurePrivateCertificate(folder, [])));
    const { publicKey } = new X509Certificate(caIn(folder));
    expect(issued.every(({ cert }) => new X509Certificate(cert).verify(publicKey))).toBe(true);
  });

  it.each<[string, (folder: string) => void]>([
    ['lost', (folder) => rmSync(join(folder, 'ca-key.pem'))],
    ['damaged', (folder) => writeFiles(folder, { 'ca-key.pem': 'x' })],
    ['expired', () => moveClock(21 * 365)],
  ])('never replaces a CA that is %s', async (problem, change) => {
    const folder = tempFolder();
    await ensurePrivateCertificate(folder, []);
    const ca = caIn(folder);
    change(folder);
    await expect(ensurePrivateCertificate(folder, [])).rejects.toThrow(problem);
    expect(caIn(folder)).toBe(ca);
  });
});

describe("the operator's certificate", () => {
  async function operatorFiles(folder = tempFolder()) {
    const authority = await issueAuthority();
    const { cert, key } = await issueServerCertificate(authority, ['127.0.0.1']);
    writeFiles(folder, { cert, key, otherKey: authority.key, text: 'hello' });
    const start = (certName = 'cert', keyName = 'key') =>
      startTestServer({
        certificate: { certFile: join(folder, certName), keyFile: join(folder, keyName) },
      });
    return { folder, start, ca: authority.cert };
  }

  it('is served, and so is its renewal within the hour', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { folder, start, ca } = await operatorFiles();
    const { url } = await start();
    expect((await rawRequest(url, { ca })).status).toBe(200);

    const renewed = await operatorFiles(folder);
    vi.advanceTimersByTime(60 * 60 * 1000);
    const { cipher } = await vi.waitFor(() => handshake(url, { ca: renewed.ca }), 30_000);
    expect(cipher).toBe('TLS_AES_128_GCM_SHA256');
  });

  it.each([
    ['missing', 'key', /^Cannot read the certificate .*missing: no such file or directory$/],
    ['cert', '.', /^Cannot read the key /],
    ['text', 'key', /text is not a PEM certificate$/],
    ['cert', 'cert', /cert is not an unencrypted PEM private key$/],
    ['cert', 'otherKey', /does not match/],
  ])('is refused as --cert %s --key %s', async (cert, key, message) => {
    await expect((await operatorFiles()).start(cert, key)).rejects.toThrow(message);
  });

  it('is refused once expired', async () => {
    const { start } = await operatorFiles();
    moveClock(400);
    await expect(start()).rejects.toThrow('expired on');
  });
});
