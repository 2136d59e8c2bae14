import { randomBytes } from 'node:crypto';
import { downloadQuerySchema } from '@gaugelark/core/speedtest/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { queryOf, refuseIfBusy, seatTransfer, startStreaming, type TransferHost } from './exchange';

/** Small enough to stay in the processor's cache, and beyond gzip's window. */
const BLOCK = randomBytes(256 * 1024);

export function sendDownload(
  host: TransferHost,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  let remaining = queryOf(request, downloadQuerySchema).bytes;
  refuseIfBusy(host, reply);
  const seat = seatTransfer(host, reply);
  const response = startStreaming(reply, {
    'content-type': 'application/octet-stream',
    'content-length': remaining,
  });

  // One block at a time, yielding in between, so that a fast client cannot hold up the probes.
  function writeBlock(): void {
    if (response.destroyed) return;
    const block = BLOCK.subarray(0, remaining);
    remaining -= block.length;
    seat.count(block.length);
    if (remaining === 0) response.end(block);
    else response.write(block, () => setImmediate(writeBlock));
  }
  writeBlock();
}
