import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Crowd, Seat } from './crowd';

export interface TransferDeadlines {
  /** With no byte moving, after which the client has gone. */
  idleMs: number;
  /** For a whole request. */
  totalMs: number;
}

/** Both are well past the point at which a real client gives up or finishes. */
export const TRANSFER_DEADLINES: TransferDeadlines = { idleMs: 30_000, totalMs: 120_000 };

/** What the transfer endpoints share. */
export interface TransferHost {
  crowd: Crowd;
  deadlines: TransferDeadlines;
}

export function refusal(statusCode: number, message: string): Error {
  return Object.assign(new Error(message), { statusCode });
}

export function queryOf<T>(request: FastifyRequest, schema: z.ZodType<T>): T {
  const { data, error } = schema.safeParse(request.query);
  if (!error) return data;
  const [issue] = error.issues;
  throw refusal(400, `${issue!.path.join('.')}: ${issue!.message}`);
}

export function refuseIfBusy({ crowd }: TransferHost, reply: FastifyReply): void {
  if (crowd.hasRoomFor(reply.request.ip)) return;
  reply.header('retry-after', 10);
  throw refusal(503, 'The server is busy');
}

/** Seats a transfer, which ends at its deadlines. However it ends, its seat is freed. */
export function seatTransfer({ crowd, deadlines }: TransferHost, reply: FastifyReply): Seat {
  const response = reply.raw;
  const seat = crowd.seat(reply.request.ip);
  const deadline = setTimeout(() => response.destroy(), deadlines.totalMs);
  response.setTimeout(deadlines.idleMs, () => response.destroy());
  // A reply is finished once the system has it, which can be many seconds before the client does.
  // The connection must still be there for the stream's next request.
  response.once('finish', () => response.req.socket.setTimeout(deadlines.idleMs));
  response.once('close', () => {
    clearTimeout(deadline);
    seat.release();
  });
  return seat;
}

/** Takes a streamed reply out of Fastify's hands, with the headers set so far. */
export function startStreaming(reply: FastifyReply, headers: OutgoingHttpHeaders): ServerResponse {
  const shared = reply.getHeaders() as OutgoingHttpHeaders;
  reply.hijack();
  return reply.raw.writeHead(200, {
    ...shared,
    ...headers,
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
  });
}
