import { ADDRESS_PROBLEMS, parseServerAddress } from '@gaugelark/core/address/serverAddress';
import {
  MAX_LISTED_SERVERS,
  speedServerSchema,
  type SpeedServer,
} from '@gaugelark/core/speedtest/protocol';
import { CommandError, explained } from '../commandError';
import { readSmallFile } from '../smallFile';

/** The server's own entry takes one place in the list. */
const MAX_OTHER_SERVERS = MAX_LISTED_SERVERS - 1;

/** An "=" after "://" or "?" belongs to a pasted URL, and does not end a name. */
const NAMED = /^((?:(?!:\/\/)[^=?])*)=(.*)$/s;

function parseEntry(entry: string, where: string): SpeedServer {
  const [, name = '', address = entry] = NAMED.exec(entry) ?? [];
  const parsed = parseServerAddress(address);
  if (!parsed.ok) {
    // An address with a password in it is not repeated, since this line may end up in a log.
    const shown = parsed.problem === 'credentials' ? '' : ` (${JSON.stringify(entry)})`;
    throw new CommandError(`${where}: ${ADDRESS_PROBLEMS[parsed.problem]}${shown}`);
  }
  const id = parsed.url.replace(/^https?:\/\//, '');
  const server = speedServerSchema.safeParse({ id, name: name.trim() || id, url: parsed.url });
  if (!server.success) throw new CommandError(`${where}: The name or address is too long`);
  return server.data;
}

async function readEntries(file: string): Promise<SpeedServer[]> {
  const text = await explained(`Cannot read ${file}`, () => readSmallFile(file));
  return text.split('\n').flatMap((line, index) => {
    const entry = line.trim();
    return entry === '' || entry.startsWith('#')
      ? []
      : [parseEntry(entry, `${file}, line ${index + 1}`)];
  });
}

/** The other speed servers, from "[name=]address" entries. An address is listed once. */
export async function readSpeedServers(entries: string[], file?: string): Promise<SpeedServer[]> {
  const all = [
    ...(file === undefined ? [] : await readEntries(file)),
    ...entries.map((entry) => parseEntry(entry, '--speed-server')),
  ];
  const servers = [...new Map(all.map((server) => [server.id, server])).values()];
  if (servers.length > MAX_OTHER_SERVERS) {
    throw new CommandError(`At most ${MAX_OTHER_SERVERS} other speed servers can be listed`);
  }
  return servers;
}
