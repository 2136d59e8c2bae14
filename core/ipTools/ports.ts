import { HIGHEST_PORT, MAX_PORTS, type RequestProblem } from './limits';

/** Room for the limit's worth of ports, however generously they are spaced. */
const MAX_TEXT_LENGTH = 4096;
/** Keyboards and word processors turn a hyphen into a dash or a minus sign. */
const RANGE_MARK = / ?(?:[-\u2010-\u2015\u2212]+|\.{2,3}|to) ?/g;
const ITEM = /^(\d+)(?:-(\d+))?$/;

function splitItems(text: string): string[] {
  const plain = text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  return plain
    .replace(RANGE_MARK, '-')
    .split(/[ ,;、]+/)
    .filter(Boolean);
}

/** Reads a list such as "22, 80 8000–8010" as distinct ports, in rising order. */
export function parsePorts(text: string): number[] | RequestProblem {
  if (text.length > MAX_TEXT_LENGTH) return 'tooManyPorts';
  const ports = new Set<number>();
  for (const item of splitItems(text)) {
    const [, from, to = from] = ITEM.exec(item) ?? [];
    if (from === undefined) return 'badPorts';
    const low = Math.min(Number(from), Number(to));
    const high = Math.max(Number(from), Number(to));
    // Judged by its ends, so that a huge range is never spelled out.
    if (high - low >= MAX_PORTS) return 'tooManyPorts';
    if (low < 1 || high > HIGHEST_PORT) return 'badPort';
    for (let port = low; port <= high; port++) ports.add(port);
    if (ports.size > MAX_PORTS) return 'tooManyPorts';
  }
  return ports.size === 0 ? 'noPorts' : [...ports].sort((a, b) => a - b);
}
