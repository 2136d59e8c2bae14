/** Every query's key. Invalidating a shorter key reaches all that begin with it. */
export const queryKeys = {
  resultSummaries: ['results', 'summaries'],
  resultList: ['results', 'summaries', 'list'],
  latestResult: ['results', 'summaries', 'latest'],
  result: (id: string): string[] => ['results', 'whole', id],
  diagnosticRuns: ['diagnosticRuns'],
  localWork: (owner: object): unknown[] => ['work', 'local', owner],
  workRefresh: (owner: object, expired: boolean): unknown[] => ['work', 'refresh', owner, expired],
  members: (owner: object, expired: boolean): unknown[] => ['members', owner, expired],
  review: (owner: object, expired: boolean): unknown[] => ['review', owner, expired],
  unsentWork: ['unsentWork'],
  network: ['network'],
  locationPermission: ['locationPermission'],
  sessions: ['sessions'],
  driveRecovery: ['driveRecovery'],
  sessionList: ['sessions', 'list'],
  session: (id: string): string[] => ['sessions', 'whole', id],
} as const;
