import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isLoopbackUrl, parseServerAddress } from './serverAddress';

const RUNS = { seed: 20270106, numRuns: 5000 };

describe('parseServerAddress', () => {
  it.each([
    ['speed.example.org', 'https://speed.example.org'],
    ['  Speed.Example.ORG.:8443/ \n', 'https://speed.example.org:8443'],
    ['HTTPS://speed.example.org:443/results/1?a=b@c#d', 'https://speed.example.org'],
    ['<https://speed.example.org>', 'https://speed.example.org'],
    ['“speed.example.org”', 'https://speed.example.org'],
    ['(https://speed.example.org),', 'https://speed.example.org'],
    ['`speed.example.org:8443`.', 'https://speed.example.org:8443'],
    ['\u200espeed.example.org\u202c', 'https://speed.example.org'],
    ['//speed.example.org', 'https://speed.example.org'],
    ['https:/speed.example.org', 'https://speed.example.org'],
    ['https:\\\\speed.example.org\\', 'https://speed.example.org'],
    ['ｓｐｅｅｄ。example。org：８４４３', 'https://speed.example.org:8443'],
    ['Bücher.example', 'https://xn--bcher-kva.example'],
    ['192.0.2.1:8443', 'https://192.0.2.1:8443'],
    ['2001:DB8:0::1', 'https://[2001:db8::1]'],
    ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
    ['localhost:8080', 'http://localhost:8080'],
    ['localhost:443', 'https://localhost'],
    ['127.0.0.1:80', 'http://127.0.0.1'],
    ['https://[::1]:8443', 'https://[::1]:8443'],
  ])('reads %j as %s', (input, url) => {
    expect(parseServerAddress(input)).toEqual({ ok: true, url });
  });

  it.each([
    [' \n', 'empty'],
    ['bad host!', 'invalid'],
    ['https://', 'invalid'],
    ['https//speed.example.org', 'invalid'],
    ['https;//speed.example.org', 'invalid'],
    ['ftp://speed.example.org', 'invalid'],
    ['speed..example.org', 'invalid'],
    ['speed.example.org:0', 'invalid'],
    ['speed.example.org:65536', 'invalid'],
    ['[speed.example.org]', 'invalid'],
    ['127.1', 'invalid'],
    ['[::ffff:0x7f.0.0.1]', 'invalid'],
    ['http://[::127.0.0.1]', 'insecure'],
    ['192.0.2.256', 'invalid'],
    [`${'a'.repeat(64)}.example`, 'invalid'],
    ['a'.repeat(1_000_000), 'invalid'],
    ['http://speed.example.org', 'insecure'],
    ['http://localhost.example.org', 'insecure'],
    ['http://127.0.0.1.example.org', 'insecure'],
    ['http://localhost@speed.example.org', 'credentials'],
  ])('refuses case %# as $1', (input, problem) => {
    expect(parseServerAddress(input)).toEqual({ ok: false, problem });
  });

  const host = fc.oneof(
    fc.domain(),
    fc.ipV4(),
    fc.ipV6().map((address) => `[${address}]`),
  );

  it('agrees with the URL standard on any well-formed address, however it is pasted', () => {
    const padding = fc.constantFrom('', ' ', '\n', '"', '\u200b');
    const port = fc.option(fc.integer({ min: 1, max: 65535 }));
    fc.assert(
      fc.property(host, port, fc.webPath(), padding, (name, number, path, pad) => {
        const url = `https://${name}${number === null ? '' : `:${number}`}${path}`;
        fc.pre(URL.canParse(url));
        const parsed = parseServerAddress(`${pad}${url.toUpperCase()}${pad}`);
        expect(parsed).toEqual({ ok: true, url: new URL(url).origin });
      }),
      RUNS,
    );
  });

  it('gives only origins that read back as themselves, with TLS unless on this device', () => {
    const piece = fc.oneof(
      host,
      fc.constantFrom('http://', 'https://', 'localhost', '127.0.0.1', '::1', '::ffff:', '0x7f'),
      fc.constantFrom(...'.:/\\@[]%#?-_ 01ßİ。ａü'),
    );
    const jumble = fc.array(piece, { maxLength: 5 }).map((pieces) => pieces.join(''));
    fc.assert(
      fc.property(jumble, (input) => {
        const parsed = parseServerAddress(input);
        if (!parsed.ok) return;
        expect(parseServerAddress(parsed.url)).toEqual(parsed);
        const { origin, protocol, hostname } = new URL(parsed.url);
        expect(origin).toBe(parsed.url);
        const local = /^(localhost|127(\.\d+){3}|\[::1\]|\[::ffff:7f\w\w:\w+\])$/.test(hostname);
        expect(isLoopbackUrl(parsed.url)).toBe(local);
        expect(protocol === 'https:' || local).toBe(true);
      }),
      { ...RUNS, numRuns: 20_000 },
    );
  });

  it('answers any text without throwing', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (input) => {
        expect(parseServerAddress(input)).toHaveProperty('ok');
      }),
      RUNS,
    );
  });
});
