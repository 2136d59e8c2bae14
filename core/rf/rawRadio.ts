import { z } from 'zod';

/** A number as the modem gave it, sentinels included; null where this Android version has none. */
const rawNumber = z.number().nullable().default(null);

export const RADIO_TECHNOLOGIES = ['GSM', 'WCDMA', 'LTE', 'NR'] as const;
export type RadioTechnology = (typeof RADIO_TECHNOLOGIES)[number];

const rawCellSchema = z.object({
  rat: z.enum(RADIO_TECHNOLOGIES),
  registered: z.boolean(),
  /** Android's CellInfo.CONNECTION_*: 0 none, 1 primary serving, 2 secondary serving. */
  connectionStatus: rawNumber,
  ageMs: rawNumber,
  bands: z.array(z.number()).default([]),
  earfcn: rawNumber,
  pci: rawNumber,
  tac: rawNumber,
  cellId: rawNumber,
  rsrp: rawNumber,
  rsrq: rawNumber,
  sinr: rawNumber,
  rssi: rawNumber,
});
export type RawCell = z.infer<typeof rawCellSchema>;

const androidRadioSchema = z.object({
  platform: z.literal('android'),
  apiLevel: z.number(),
  manufacturer: z.string(),
  hasTelephony: z.boolean(),
  phoneStateGranted: z.boolean(),
  fineLocationGranted: z.boolean(),
  locationOn: z.boolean(),
  simCarrier: z.string().nullable(),
  networkCarrier: z.string().nullable(),
  /** The registered network's country and network codes, run together. */
  networkCode: z.string().nullable(),
  /** TelephonyManager.NETWORK_TYPE_*. Needs the phone-state permission. */
  dataNetworkType: rawNumber,
  /** The same from TelephonyDisplayInfo, which needs no permission from Android 12. */
  displayNetworkType: rawNumber,
  /** TelephonyDisplayInfo.OVERRIDE_NETWORK_TYPE_*. */
  displayOverride: rawNumber,
  /** The serving cell by Android's oldest interface, a second witness for the area code. */
  legacyCellId: rawNumber,
  legacyAreaCode: rawNumber,
  cells: z.array(rawCellSchema),
});
export type AndroidRadio = z.infer<typeof androidRadioSchema>;

const iosRadioSchema = z.object({
  platform: z.literal('ios'),
  /** A CTRadioAccessTechnology* name. */
  technology: z.string().nullable().default(null),
});

/** What the native module reports about the data SIM, before any clean-up. */
export const rawRadioSchema = z.discriminatedUnion('platform', [
  androidRadioSchema,
  iosRadioSchema,
]);
export type RawRadio = z.infer<typeof rawRadioSchema>;
