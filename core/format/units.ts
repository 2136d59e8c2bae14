export const SPEED_UNITS = ['Mbps', 'MB/s'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

export const DISTANCE_UNITS = ['km', 'miles'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
