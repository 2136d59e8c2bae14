import { Command, Option } from 'commander';
import { ipToolsOptions } from '../ipTools/options';
import { DEFAULT_MEMBER_MEGABYTES } from '../organisations/storageLimit';
import type { ServeFlags } from './settings';

const collect = (value: string, earlier: string[] = []): string[] => [...earlier, value];

export function serveCommand(webRoot: string): Command {
  const command = new Command('serve')
    .description('serve the speed test, the web app and the enterprise API')
    .option('--host <address>', 'address to listen on; TLS only, unless loopback', '127.0.0.1')
    .addOption(new Option('--port <number>', '0 picks a free port').env('PORT').default('8080'))
    .option('--data <folder>', 'where the server keeps its files', 'data')
    .addOption(
      new Option('--local', 'answer this computer only, for trying it out').conflicts('trustProxy'),
    )
    .option('--cert <file>', 'your certificate chain, in PEM')
    .option('--key <file>', "the certificate's private key, in PEM")
    .addOption(
      new Option('--tls-name <host>', 'another name for the private certificate (repeatable)')
        .argParser(collect)
        .conflicts(['cert', 'key']),
    )
    .option('--name <text>', 'the name that testers see', 'Gaugelark server')
    .option('--id <text>', 'the id saved with results from this server', 'main')
    .option('--speed-server <[name=]address>', 'list another speed server (repeatable)', collect)
    .option('--speed-servers <file>', 'list more speed servers from a file, one a line')
    .option(
      '--member-storage <MB>',
      'the most that one member may store',
      `${DEFAULT_MEMBER_MEGABYTES}`,
    )
    .option('--speed-only', 'serve nothing but the speed test endpoints')
    .addOption(
      new Option(
        '--trust-proxy [addresses]',
        'believe X-Forwarded-* from these addresses or ranges, separated by commas',
      ).preset('127.0.0.1,::1'),
    )
    .addHelpText(
      'after',
      `
Environment:
  DATABASE_URL  a PostgreSQL database, in place of SQLite in the data folder
  SMTP_URL      the mail server that sends sign-in codes
  SMTP_FROM     the sender of those messages`,
    )
    .action(async (flags: ServeFlags) => {
      const { serve } = await import('./serve');
      await serve(flags, webRoot);
    });
  for (const option of ipToolsOptions()) command.addOption(option);
  return command;
}
