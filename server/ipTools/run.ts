import {
  CONFIRMATION_STATUS,
  MAX_LINE_LENGTH,
  NO_FIGURES,
  type Figures,
  type ToolEvent,
} from '@gaugelark/core/ipTools/protocol';
import type { ToolRequest } from '@gaugelark/core/ipTools/request';
import { Refusal } from '../api/refusal';
import { maskSecrets, type Reach } from './addressPolicy';
import { ToolFailure } from './failures';
import { Names, type NameReach } from './names';
import type { Probers } from './probers';
import type { Resolve } from './resolver';
import { lookUp, ping, scanPorts, traceroute, type ToolContext } from './tools';

export interface RunContext {
  resolve: Resolve;
  probers: Probers;
  reach: NameReach;
  signal: AbortSignal;
  emit(event: ToolEvent): void;
}

/** DNS records are a stranger's text, which must not pass for further lines or move a cursor. */
const CONTROL_CHARACTERS = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu;

function lineOf(text: string, reach: Reach): string {
  const line = maskSecrets(text.replace(CONTROL_CHARACTERS, ' '), reach).trimEnd();
  return line.length > MAX_LINE_LENGTH ? `${line.slice(0, MAX_LINE_LENGTH - 1)}…` : line;
}

async function measure(request: ToolRequest, names: Names, context: ToolContext): Promise<Figures> {
  if (request.tool === 'dns') return lookUp(context, names, request.host, request.recordType);
  const target = await names.targetOf(request.host);
  if (request.tool === 'ping') return ping(context, target.address, request.count);
  if (request.tool === 'traceroute') return traceroute(context, target.address, request.maxHops);
  if (!target.private && !request.confirmed) {
    throw new Refusal(
      CONFIRMATION_STATUS,
      `${request.host} is outside private ranges. Scan only systems you are allowed to test`,
    );
  }
  return scanPorts(context, target.address, request.ports);
}

/** Emits a run's lines and its end. A `Refusal` is thrown before the first of them. */
export async function runTool(request: ToolRequest, context: RunContext): Promise<void> {
  const { resolve, probers, reach, signal, emit } = context;
  const print = (text: string): void => {
    const line = lineOf(text, reach);
    if (line !== '') emit({ type: 'line', text: line });
  };
  try {
    const names = new Names(resolve, reach, signal);
    const figures = await measure(request, names, { probers, signal, print });
    emit({ type: 'end', failure: null, ...figures });
  } catch (error) {
    const cause: unknown = signal.aborted ? signal.reason : error;
    if (!(cause instanceof ToolFailure)) throw cause;
    emit({ type: 'end', failure: cause.message, ...NO_FIGURES });
  }
}
