import {
  formatBytes,
  formatDuration,
  formatMilliseconds,
  formatPercent,
  formatSpeed,
} from '@gaugelark/core/format/quantities';
import type { Measurement, TransferDetail } from '@gaugelark/core/records/testResult';
import type { SpeedTestError } from '@gaugelark/core/speedtest/failure';
import type { Progress } from '@gaugelark/core/speedtest/progress';

const PHASE_NAMES = {
  connecting: 'Connecting',
  latency: 'Latency',
  download: 'Download',
  upload: 'Upload',
};

const LIMIT_NOTES = {
  device: 'limited by this device',
  dataLimit: 'cut short by the data limit',
  distance: 'approximate, since the server is so far away',
};

const UNTRUSTED_CERTIFICATE = /UNABLE_TO_(VERIFY|GET_ISSUER)|SELF_SIGNED/;

/** A server's words must not steer the terminal. */
function printable(text: string): string {
  return text.replace(/\p{C}/gu, ' ').trim();
}

export function progressText({ phase, fraction, liveMbps }: Progress): string {
  const speed = liveMbps === null ? '' : formatSpeed(liveMbps, 'Mbps').text;
  return `${PHASE_NAMES[phase].padEnd(10)} ${`${Math.round(fraction * 100)}%`.padStart(4)}  ${speed}`;
}

function transferText(
  mbps: number,
  { streams, loadedLatencyMs, limitedBy }: TransferDetail,
): string {
  const loaded =
    loadedLatencyMs === null ? 'not measured' : formatMilliseconds(loadedLatencyMs).text;
  const notes = [`${streams} ${streams === 1 ? 'stream' : 'streams'}`, `latency ${loaded}`];
  if (limitedBy) notes.push(LIMIT_NOTES[limitedBy]);
  return `${formatSpeed(mbps, 'Mbps').text} (${notes.join(', ')})`;
}

export function resultText(result: Measurement): string {
  const where = result.sameDevice ? " (on this device, so the figures are not a network's)" : '';
  const rows = {
    Server: printable(result.serverName) + where,
    Latency: formatMilliseconds(result.latencyMs).text,
    Jitter: formatMilliseconds(result.jitterMs).text,
    Loss: formatPercent(result.lossPct).text,
    Download: transferText(result.downloadMbps, result.download),
    Upload: transferText(result.uploadMbps, result.upload),
    'Data used': `${formatBytes(result.bytesUsed).text} in ${formatDuration(result.elapsedMs)}`,
  };
  return Object.entries(rows)
    .map(([name, value]) => `${name.padEnd(10)} ${value}`)
    .join('\n');
}

/** The failure, and for a connection that could not be made, what the system said of it. */
export function failureText(error: SpeedTestError): string {
  let root: NodeJS.ErrnoException = error;
  while (root.cause instanceof Error) root = root.cause;
  if (root.name === error.name || error.code === 'intercepted') return error.message;
  const reason = root.code?.startsWith('ERR_SSL') ? 'it does not speak TLS' : root.message;
  const hint = UNTRUSTED_CERTIFICATE.test(root.code ?? '')
    ? '; to trust a private CA, set NODE_EXTRA_CA_CERTS to its ca.pem'
    : '';
  return `${error.message}: ${printable(reason || String(root.code))}${hint}`;
}
