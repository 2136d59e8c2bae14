import type { FetchResponse } from '../speedtest/platform';

export interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: ReadableStream<Uint8Array>;
}

export function textReply(status: number, text: string, contentType = 'text/html'): Reply {
  const body = new ReadableStream<Uint8Array>({
    start(controller) {
      controller.enqueue(new TextEncoder().encode(text));
      controller.close();
    },
  });
  return { status, headers: { 'content-type': contentType }, body };
}

export function jsonReply(status: number, value: unknown): Reply {
  return textReply(status, JSON.stringify(value), 'application/json');
}

export function toResponse({ status, headers = {}, body }: Reply): FetchResponse {
  return {
    status,
    type: 'basic',
    headers: { get: (name) => headers[name] ?? null },
    body: body ?? null,
  };
}
