import { inRange, type Range } from './limits';
import type { RadioTechnology } from './rawRadio';

type BandTable = Record<number, Range>;

/** Downlink EARFCNs by band. */
const LTE_BANDS: BandTable = {
  1: [0, 599],
  2: [600, 1199],
  3: [1200, 1949],
  4: [1950, 2399],
  5: [2400, 2649],
  7: [2750, 3449],
  8: [3450, 3799],
  12: [5010, 5179],
  13: [5180, 5279],
  14: [5280, 5379],
  17: [5730, 5849],
  18: [5850, 5999],
  19: [6000, 6149],
  20: [6150, 6449],
  25: [8040, 8689],
  26: [8690, 9039],
  28: [9210, 9659],
  29: [9660, 9769],
  30: [9770, 9869],
  32: [9920, 10_359],
  38: [37_750, 38_249],
  39: [38_250, 38_649],
  40: [38_650, 39_649],
  41: [39_650, 41_589],
  42: [41_590, 43_589],
  43: [43_590, 45_589],
  46: [46_790, 54_539],
  48: [55_240, 56_739],
  66: [66_436, 67_335],
  71: [68_586, 68_935],
};

/** Downlink NR-ARFCNs by band. They name frequencies, so bands overlap. */
const NR_BANDS: BandTable = {
  1: [422_000, 434_000],
  2: [386_000, 398_000],
  3: [361_000, 376_000],
  5: [173_800, 178_800],
  7: [524_000, 538_000],
  8: [185_000, 192_000],
  12: [145_800, 149_200],
  14: [151_600, 153_600],
  18: [172_000, 175_000],
  20: [158_200, 164_200],
  25: [386_000, 399_000],
  26: [171_800, 178_800],
  28: [151_600, 160_600],
  30: [470_000, 472_000],
  38: [514_000, 524_000],
  40: [460_000, 480_000],
  41: [499_200, 537_999],
  48: [636_667, 646_666],
  66: [422_000, 440_000],
  71: [123_400, 130_400],
  77: [620_000, 680_000],
  78: [620_000, 653_333],
  79: [693_334, 733_333],
};

const TABLES: Partial<Record<RadioTechnology, BandTable>> = { LTE: LTE_BANDS, NR: NR_BANDS };
const BAND_NUMBERS: Range = [1, 1024];

function only(bands: number[]): number | null {
  return bands.length === 1 ? (bands[0] ?? null) : null;
}

/**
 * The band of a channel, or null when it is ambiguous. The modem's own list can lag behind a
 * handover, so it settles overlaps and names bands outside the table but never overrules it.
 */
export function bandOf(
  rat: RadioTechnology,
  channel: number | null,
  reportedBands: number[],
): number | null {
  const table = TABLES[rat];
  if (!table) return null;
  const reported = reportedBands.filter((band) => inRange(band, BAND_NUMBERS));
  if (channel === null) return only(reported);
  const fitting = Object.entries(table)
    .filter(([, range]) => inRange(channel, range))
    .map(([band]) => Number(band));
  if (fitting.length === 0) return only(reported.filter((band) => !(band in table)));
  return only(fitting) ?? only(fitting.filter((band) => reported.includes(band)));
}
