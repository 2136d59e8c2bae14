import { hostname } from 'node:os';
import { isLoopbackUrl } from '@gaugelark/core/address/serverAddress';
import { CommandError } from '../commandError';

export type CodeDelivery = { smtpUrl: string; from: string } | 'terminal';

function parseSmtpUrl(text: string): URL {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url && /^smtps?:$/.test(url.protocol) && url.hostname) return url;
  // The value is not repeated, since it may hold a password.
  throw new CommandError('SMTP_URL must look like smtps://user:password@mail.example.org');
}

/** Where sign-in codes go: to the operator's mail server, or else under `--local` to the terminal. */
export function chooseDelivery(env: NodeJS.ProcessEnv, local: boolean): CodeDelivery | null {
  const text = env.SMTP_URL?.trim();
  if (!text) return local ? 'terminal' : null;
  const url = parseSmtpUrl(text);
  // A code never crosses a network in the clear. A relay on this machine rarely has a valid certificate.
  url.searchParams.set(isLoopbackUrl(url.host) ? 'ignoreTLS' : 'requireTLS', 'true');
  return {
    smtpUrl: url.href,
    from: env.SMTP_FROM?.trim() || `Gaugelark <gaugelark@${hostname()}>`,
  };
}
