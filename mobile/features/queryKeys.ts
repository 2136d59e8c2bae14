/** Every query's key. Invalidating a shorter key reaches all that begin with it. */
export const queryKeys = {
  resultSummaries: ['results', 'summaries'],
  resultList: ['results', 'summaries', 'list'],
  latestResult: ['results', 'summaries', 'latest'],
  result: (id: string): string[] => ['results', 'whole', id],
  locationPermission: ['locationPermission'],
} as const;

/** For queries and mutations that stay on the device: they run offline, and fail at once. */
export const ON_DEVICE = { networkMode: 'always', retry: false } as const;
