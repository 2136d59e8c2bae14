import type { DefaultOptions } from '@tanstack/react-query';

/**
 * Most queries read the device's own store, so they must run offline too. A failure is shown at
 * once, with Retry, instead of after a silent wait.
 */
export const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always' },
} satisfies DefaultOptions;
