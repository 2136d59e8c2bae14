import { once } from 'node:events';
import { connect } from 'node:net';
import { runProgram } from './programs';

const PORT_TIMEOUT_MS = 1000;

export type PortState = 'open' | 'closed' | 'no answer' | 'unreachable';

/** All that touches a target. Each stops at once when its signal aborts. */
export interface Probers {
  runProgram: typeof runProgram;
  probePort(address: string, port: number, signal: AbortSignal): Promise<PortState>;
}

/** Opens a TCP connection and closes it, with nothing sent or read. */
async function probePort(address: string, port: number, signal: AbortSignal): Promise<PortState> {
  signal.throwIfAborted();
  const socket = connect({ host: address, port, timeout: PORT_TIMEOUT_MS });
  socket.once('timeout', () => socket.destroy(Object.assign(new Error(), { code: 'ETIMEDOUT' })));
  try {
    await once(socket, 'connect', { signal });
    return 'open';
  } catch (error) {
    signal.throwIfAborted();
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ECONNREFUSED') return 'closed';
    return code === 'ETIMEDOUT' ? 'no answer' : 'unreachable';
  } finally {
    socket.destroy();
  }
}

export const SYSTEM_PROBERS: Probers = { runProgram, probePort };
