export const MAX_PING_COUNT = 50;
export const MAX_HOPS = 30;
export const MAX_PORTS = 100;
export const HIGHEST_PORT = 65_535;
export const RECORD_TYPES = ['A', 'AAAA', 'MX', 'TXT', 'CNAME'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** What can be wrong with a request. A schema's message is one of these codes. */
export const REQUEST_PROBLEMS = {
  noHost: 'Enter a host name or IP address',
  badHost: 'That is not a valid host name or IP address',
  hostCredentials: 'Enter the host alone, without a user name or password',
  notAName: 'A DNS lookup needs a host name, not an IP address',
  badCount: `Enter a whole number from 1 to ${MAX_PING_COUNT}`,
  badHops: `Enter a whole number from 1 to ${MAX_HOPS}`,
  noPorts: 'Enter the ports to scan, such as 22, 80, 8000-8010',
  badPorts: 'Enter ports and ranges separated by commas, such as 22, 80, 8000-8010',
  badPort: `A port is a whole number from 1 to ${HIGHEST_PORT}`,
  tooManyPorts: `Too many ports: the limit is ${MAX_PORTS} ports per scan`,
} as const;
export type RequestProblem = keyof typeof REQUEST_PROBLEMS;
