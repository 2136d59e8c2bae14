import { CALL_TIMEOUT_MS, travelMs } from '@gaugelark/core/api/timeLimits';
import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  type CreateAxiosDefaults,
} from 'axios';
import { fetch, type FetchRequestInit } from 'expo/fetch';
import { recordingClock } from './recordingClock';

interface WatchedInit extends FetchRequestInit {
  onReplySize(bytes: number): void;
}

async function watchedFetch(url: string, { onReplySize, ...init }: WatchedInit): Promise<unknown> {
  const response = await fetch(url, { ...init, credentials: 'omit' });
  onReplySize(Number(response.headers.get('content-length')) || 0);
  return response;
}

/** React Native's own Request and Response are polyfills, which null tells axios to leave out. */
const env = { fetch: watchedFetch, Request: null, Response: null };

/** On `fetch`, because XMLHttpRequest follows every redirect, and would carry the token along. */
export const http: AxiosInstance = axios.create({
  adapter: 'fetch',
  env: env as unknown as CreateAxiosDefaults['env'],
  maxRedirects: 0,
  validateStatus: null,
});

interface Exchange extends Pick<AxiosRequestConfig, 'method' | 'url' | 'data' | 'headers'> {
  signal?: AbortSignal;
  /** The size of a body that its sender could not make smaller after a timeout. */
  indivisibleBytes: number;
}

/**
 * Resolves with any status. It rejects after 15 s, and the time that an indivisible body and the
 * reply's own need on a slow link. Axios's timeout cannot grow, and stops in Android's background.
 */
export async function exchange({
  signal,
  indivisibleBytes,
  ...request
}: Exchange): Promise<AxiosResponse> {
  const call = new AbortController();
  const abort = (): void => call.abort();
  let dueAtMs = recordingClock.nowMs();
  let cancelTimer = (): void => {};
  const allow = (moreMs: number): void => {
    cancelTimer();
    dueAtMs += moreMs;
    cancelTimer = recordingClock.after(dueAtMs - recordingClock.nowMs(), abort);
  };
  allow(CALL_TIMEOUT_MS + travelMs(indivisibleBytes));
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    const fetchOptions = { onReplySize: (bytes: number) => allow(travelMs(bytes)) };
    return await http.request({ ...request, signal: call.signal, fetchOptions });
  } finally {
    cancelTimer();
    signal?.removeEventListener('abort', abort);
  }
}
