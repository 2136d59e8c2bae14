import { performance } from 'node:perf_hooks';
import { systemClock } from '@gaugelark/core/clock';
import type { EnginePlatform } from '@gaugelark/core/speedtest/platform';

export const nodePlatform: EnginePlatform = {
  fetch: (url, init) => fetch(url, init),
  clock: systemClock,
  connectionLimit: Infinity,
  threadBusyMs: () => performance.eventLoopUtilization().active,
};
