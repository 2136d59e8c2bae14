import { authorityCertificatePath } from '../tls/authority';
import { readSettings, type ServeFlags } from './settings';
import { startServer } from './startServer';

/** Starts the server, says where it is, and stops it on the first signal. */
export async function serve(flags: ServeFlags, webRoot: string): Promise<void> {
  const settings = await readSettings(flags, webRoot);
  const { url, otherUrls, close } = await startServer(settings);
  // A terminal and npm can each deliver the same Ctrl+C, so a repeat must not kill the process.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void close());

  const lines = [`Gaugelark is listening on ${url}`, ...otherUrls.map((u) => `  also on ${u}`)];
  if (settings.certificate && 'folder' in settings.certificate) {
    const path = authorityCertificatePath(settings.certificate.folder);
    lines.push(`Clients must trust this server's private CA: ${path}`);
  }
  console.log(lines.join('\n'));
}
