import type { RecordType } from '@gaugelark/core/ipTools/limits';
import { NO_FIGURES, type Figures } from '@gaugelark/core/ipTools/protocol';
import { median } from '@gaugelark/core/statistics';
import { ToolFailure } from './failures';
import type { Names } from './names';
import type { PortState, Probers } from './probers';
import { pingCommand, traceCommand } from './programs';

const PORTS_AT_ONCE = 10;
/** "time=0.04 ms", or on Windows "time<1ms" in any language. No summary line has this form. */
const ROUND_TRIP = /[=<](\d+(?:\.\d+)?) ?ms/;

export interface ToolContext {
  probers: Probers;
  signal: AbortSignal;
  print(line: string): void;
}

/** A host that never replies is a finding, not a failure: the run is done, with 100% loss. */
export async function ping(context: ToolContext, address: string, count: number): Promise<Figures> {
  const roundTripsMs: number[] = [];
  let summarised = false;
  const read = (line: string): void => {
    context.print(line);
    const [, ms] = ROUND_TRIP.exec(line) ?? [];
    if (ms !== undefined && !line.includes('DUP!')) roundTripsMs.push(Number(ms));
    summarised ||= /\d%/.test(line);
  };
  const command = pingCommand(address, count, process.platform);
  const exitCode = await context.probers.runProgram(command, read, context.signal);
  if (!summarised) throw new ToolFailure(`ping stopped with exit code ${exitCode}`);
  const lost = Math.max(0, count - roundTripsMs.length);
  return { latencyMs: median(roundTripsMs), lossPct: (100 * lost) / count };
}

export async function traceroute(
  context: ToolContext,
  address: string,
  maxHops: number,
): Promise<Figures> {
  const command = traceCommand(address, maxHops, process.platform);
  const exitCode = await context.probers.runProgram(command, context.print, context.signal);
  if (exitCode !== 0) throw new ToolFailure(`traceroute stopped with exit code ${exitCode}`);
  return NO_FIGURES;
}

export async function lookUp(
  context: ToolContext,
  names: Names,
  name: string,
  type: RecordType,
): Promise<Figures> {
  context.print(`Looking up ${type} records of ${name}`);
  const { records, ms } = await names.lookUp(name, type);
  for (const { value, priority } of records) {
    const data = type === 'TXT' ? `"${value}"` : value || '.';
    context.print(priority === undefined ? `${type} ${data}` : `${type} ${priority} ${data}`);
  }
  context.print(`Answered in ${ms.toFixed(1)} ms`);
  return { latencyMs: ms, lossPct: null };
}

/** Prints the ports in the order given, each as soon as those before it are known. */
export async function scanPorts(
  context: ToolContext,
  address: string,
  list: number[],
): Promise<Figures> {
  const ports = [...new Set(list)];
  const states: PortState[] = [];
  const queue = ports.entries();
  let printed = 0;
  const work = async (): Promise<void> => {
    for (const [index, port] of queue) {
      states[index] = await context.probers.probePort(address, port, context.signal);
      for (; states[printed]; printed++) context.print(`${ports[printed]}/tcp ${states[printed]}`);
    }
  };
  context.print(`Scanning ${address}`);
  await Promise.all(Array.from({ length: PORTS_AT_ONCE }, work));
  const open = ports.filter((_, index) => states[index] === 'open');
  context.print(
    `${open.length} of ${ports.length} open${open.length ? `: ${open.join(', ')}` : ''}`,
  );
  return NO_FIGURES;
}
