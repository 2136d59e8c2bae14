import { Option } from 'commander';

/** The IP tools' flags of `gaugelark serve`, as typed. */
export interface IpToolsFlags {
  ipToolsOpen?: boolean;
  ipToolsAllow?: string[];
  ipToolsDns?: string;
}

export function ipToolsOptions(): Option[] {
  return [
    new Option('--ip-tools-open', 'let anyone use the IP tools, on public addresses only'),
    new Option(
      '--ip-tools-allow <ranges>',
      'private ranges that members may probe, separated by commas (repeatable)',
    ).argParser((value, earlier: string[] = []) => [...earlier, ...value.split(',')]),
    new Option(
      '--ip-tools-dns <address[:port]>',
      "the IP tools' DNS server; default: the system's",
    ),
  ];
}
