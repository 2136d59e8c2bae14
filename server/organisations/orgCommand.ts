import { Command } from 'commander';
import type { OrganisationFlags } from './createOrganisation';

export function orgCommand(): Command {
  const org = new Command('org').description('manage the organisations on this server');
  org
    .command('create')
    .description('create an organisation with its first manager')
    .requiredOption('--name <text>', "the organisation's name")
    .requiredOption('--manager <email>', 'who signs in first, and adds the others')
    .option('--data <folder>', "the server's data folder, unless DATABASE_URL is set", 'data')
    .action(async (flags: OrganisationFlags) => {
      const { runCreateOrganisation } = await import('./createOrganisation');
      await runCreateOrganisation(flags);
    });
  return org;
}
