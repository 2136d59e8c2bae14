#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { description, version } from '../package.json';
import { CommandError } from './commandError';
import { orgCommand } from './organisations/orgCommand';
import { serveCommand } from './serve/serveCommand';
import { testCommand } from './speedtest/testCommand';

// This file and its bundle both sit one folder below the package's root.
const webRoot = fileURLToPath(new URL('../dist/web', import.meta.url));

// Commands declare only their flags up front, and import the rest when they run.
const program = new Command('gaugelark')
  .description(description)
  .version(version)
  .addCommand(serveCommand(webRoot))
  .addCommand(orgCommand())
  .addCommand(testCommand());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof CommandError)) throw error;
  program.error(`error: ${error.message}`);
}
