import axios, { type AxiosInstance, type CreateAxiosDefaults } from 'axios';
import { fetch, type FetchRequestInit } from 'expo/fetch';

const TIMEOUT_MS = 15_000;

/** React Native's own Request and Response are polyfills, which null tells axios to leave out. */
const env = {
  fetch: (url: string, init: FetchRequestInit) => fetch(url, { ...init, credentials: 'omit' }),
  Request: null,
  Response: null,
} as unknown as CreateAxiosDefaults['env'];

/**
 * Resolves with any status. It runs on `fetch`, because XMLHttpRequest follows every redirect, and
 * would carry the token and the body along.
 */
export const http: AxiosInstance = axios.create({
  adapter: 'fetch',
  env,
  timeout: TIMEOUT_MS,
  maxRedirects: 0,
  validateStatus: null,
});
