import http from 'node:http';
import https from 'node:https';
import type { Socket } from 'node:net';
import type { SecureContextOptions } from 'node:tls';

export interface Timeouts {
  /** To finish the TLS handshake, and again to send a request's headers. */
  headersMs: number;
  /** To send a whole request. */
  requestMs: number;
  /** With no byte moving either way, within a request or between two. */
  idleMs: number;
}

export const TIMEOUTS: Timeouts = {
  // A congested 2G link can take many seconds over a few packets.
  headersMs: 20_000,
  // Twice the longest transfer of a speed test, with its warm-up and a slow start.
  requestMs: 120_000,
  // Longer than the 60 s for which common proxies reuse an idle connection.
  idleMs: 65_000,
};

/**
 * How long a TLS client's unused connection stays open. It is shorter than a test's download, so
 * that the upload gets new connections: one that turns 10 s old is paused by BBR.
 */
const TLS_KEEP_ALIVE_MS = 3000;

/** What the app allows the largest floor plan on the slowest link, and a little more. */
const SLOW_BODY_MS = 20 * 60_000;
const slowBodies = new WeakSet<http.IncomingMessage>();

/** Lets this request go on arriving past `requestMs`. Silence still ends it. */
export function allowSlowBody(request: http.IncomingMessage): void {
  slowBodies.add(request);
}

/** Node's own limit is one for all requests, so it is left to bound the slow bodies. */
function limitArrival(request: http.IncomingMessage, limitMs: number): void {
  const timer = setTimeout(() => {
    if (!request.complete && !slowBodies.has(request)) request.socket.destroy();
  }, limitMs).unref();
  request.once('close', () => clearTimeout(timer));
}

export interface Listener {
  server: http.Server;
  dropConnections(): void;
}

/** HTTP/1.1 only: HTTP/2 would put all of a test's streams on one connection. */
function createServer(credentials: SecureContextOptions | null, timeouts: Timeouts): http.Server {
  const options: http.ServerOptions = {
    headersTimeout: timeouts.headersMs,
    requestTimeout: SLOW_BODY_MS,
    keepAliveTimeout: timeouts.idleMs,
    connectionsCheckingInterval: Math.ceil(timeouts.headersMs / 10),
    noDelay: true,
  };
  if (credentials === null) return http.createServer(options);
  return https.createServer({
    ...options,
    ...credentials,
    keepAliveTimeout: TLS_KEEP_ALIVE_MS,
    handshakeTimeout: timeouts.headersMs,
    ALPNProtocols: ['http/1.1'],
  });
}

/** A server on which no connection can linger, or hold up a shutdown. */
export function createListener(
  credentials: SecureContextOptions | null,
  timeouts: Timeouts,
): Listener {
  const server = createServer(credentials, timeouts).setTimeout(timeouts.idleMs);
  server.on('request', (request) => limitArrival(request, timeouts.requestMs));
  // Node's closeAllConnections() misses sockets that are still in their TLS handshake.
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  return {
    server,
    dropConnections() {
      server.on('connection', (late) => late.destroy());
      for (const socket of sockets) socket.destroy();
    },
  };
}
