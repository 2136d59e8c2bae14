export const SPEED_UNITS = ['Mbps', 'MB/s'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

export const DISTANCE_UNITS = ['km', 'miles'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const METRES_IN = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 } as const;

/** The small and the large unit of length that go with each preference. */
export const LENGTH_UNITS = { km: ['m', 'km'], miles: ['ft', 'mi'] } as const;
