import { setMaxListeners } from 'node:events';
import { finished, PassThrough } from 'node:stream';
import { EVENTS_TYPE, type ToolEvent } from '@gaugelark/core/ipTools/protocol';
import type { FastifyReply } from 'fastify';
import { ToolFailure } from './failures';

/** The reply begins with the first event, so that until then a refusal can have its own status. */
export function eventWriter(reply: FastifyReply): (event: ToolEvent) => void {
  let stream: PassThrough | undefined;
  return (event) => {
    if (!stream) {
      stream = new PassThrough();
      // Phones would hold the first lines back to sniff their type, and proxies to fill a buffer.
      reply.headers({ 'x-content-type-options': 'nosniff', 'x-accel-buffering': 'no' });
      reply.header('cache-control', 'no-store, no-transform').type(EVENTS_TYPE).send(stream);
    }
    if (stream.writable) stream.write(`${JSON.stringify(event)}\n`);
    if (event.type === 'end') stream.end();
  };
}

/** Aborts when the client leaves, or when the run has gone on too long. */
export function lifetimeOf(reply: FastifyReply, deadlineMs: number): AbortSignal {
  const controller = new AbortController();
  const stop = (reason: string): void => controller.abort(new ToolFailure(reason));
  const timer = setTimeout(stop, deadlineMs, 'The run took too long and was stopped');
  finished(reply.raw, () => {
    clearTimeout(timer);
    stop('The run was cancelled');
  });
  // Every open socket of a scan listens.
  setMaxListeners(0, controller.signal);
  return controller.signal;
}
