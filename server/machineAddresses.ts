import { networkInterfaces } from 'node:os';

/** This machine's IP addresses, loopback last. Link-local IPv6 is left out: no URL can hold it. */
export function machineAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ scopeid }) => !scopeid)
    .sort((a, b) => Number(a.internal) - Number(b.internal))
    .map(({ address }) => address);
}

/** Where a listener on this host can be reached: the host itself, unless it is a wildcard. */
export function reachableAddresses(host: string): string[] {
  if (host === '::') return machineAddresses();
  if (host === '0.0.0.0') return machineAddresses().filter((address) => !address.includes(':'));
  return [host];
}
