import { Command } from 'commander';
import type { TestFlags } from './runTest';

export function testCommand(): Command {
  return new Command('test')
    .description('measure latency, download and upload against a server')
    .requiredOption('--server <address>', 'a Gaugelark server')
    .option('--duration <seconds>', 'length of each direction, 5 to 30 (default: automatic)')
    .option('--streams <count>', 'parallel streams, 1 to 8 (default: automatic)')
    .option('--file-size <MB>', 'size of one request, 1 to 64 (default: automatic)')
    .option('--data-limit <MB>', 'the most data that the test may use')
    .option('--json', 'print the result as one JSON object')
    .action(async (flags: TestFlags) => {
      const { runTest } = await import('./runTest');
      await runTest(flags);
    });
}
