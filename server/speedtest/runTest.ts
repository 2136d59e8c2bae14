import { ADDRESS_PROBLEMS, parseServerAddress } from '@gaugelark/core/address/serverAddress';
import { runSpeedTest } from '@gaugelark/core/speedtest/engine';
import { SpeedTestError } from '@gaugelark/core/speedtest/failure';
import { OPTION_RANGES, type TestOptions } from '@gaugelark/core/speedtest/options';
import type { Progress } from '@gaugelark/core/speedtest/progress';
import { CommandError } from '../commandError';
import { nodePlatform } from './nodePlatform';
import { failureText, progressText, resultText } from './testText';

export interface TestFlags {
  server: string;
  duration?: string;
  streams?: string;
  fileSize?: string;
  dataLimit?: string;
  json?: boolean;
}

const MEGABYTE = 1_000_000;

function wholeNumber(
  flag: string,
  text: string | undefined,
  option: keyof TestOptions,
  scale = 1,
): number | null {
  if (text === undefined) return null;
  const [min, max] = [OPTION_RANGES[option].min / scale, OPTION_RANGES[option].max / scale];
  const value = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
  if (value >= min && value <= max) return value * scale;
  throw new CommandError(`${flag} takes a whole number from ${min} to ${max}`);
}

function optionsFrom(flags: TestFlags): TestOptions {
  return {
    durationS: wholeNumber('--duration', flags.duration, 'durationS'),
    streams: wholeNumber('--streams', flags.streams, 'streams'),
    requestBytes: wholeNumber('--file-size', flags.fileSize, 'requestBytes', MEGABYTE),
    dataLimitBytes: wholeNumber('--data-limit', flags.dataLimit, 'dataLimitBytes', MEGABYTE),
  };
}

/** Rewrites one line of a terminal. Pipes and files get no progress. */
function showLine(text: string): void {
  if (!process.stderr.isTTY) return;
  process.stderr.cursorTo(0);
  process.stderr.write(text);
  process.stderr.clearLine(1);
}

export async function runTest(flags: TestFlags): Promise<void> {
  const address = parseServerAddress(flags.server);
  if (!address.ok) throw new CommandError(`--server: ${ADDRESS_PROBLEMS[address.problem]}`);
  const interrupt = new AbortController();
  process.once('SIGINT', () => interrupt.abort());

  const result = await runSpeedTest({
    platform: nodePlatform,
    homeUrl: address.url,
    options: optionsFrom(flags),
    signal: interrupt.signal,
    onProgress: (progress: Progress) => showLine(progressText(progress)),
  })
    .catch((error: unknown) => {
      throw error instanceof SpeedTestError ? new CommandError(failureText(error)) : error;
    })
    .finally(() => showLine(''));

  const output = flags.json ? JSON.stringify(result) : resultText(result);
  process.stdout.write(`${output}\n`);
}
