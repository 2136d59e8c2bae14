import { z } from 'zod';
import { amountSchema, labelSchema, networkTypeSchema } from '../records/fields';

const wholeSchema = z.int().nonnegative().nullable();
const levelSchema = z.number().min(-200).max(100).nullable();

/** A bound on a sample's size. The strongest neighbours are the ones kept. */
export const MAX_NEIGHBOURS = 32;

/** How often a screen that shows the signal reads it. */
export const RF_REFRESH_MS = 2000;

/** Android refreshes cells about every 5 s at worst, so twice that means updates have stalled. */
const OLD_AFTER_MS = 10_000;

const neighbourSchema = z.object({
  pci: wholeSchema,
  earfcn: wholeSchema,
  rsrp: levelSchema,
  rsrq: levelSchema,
});
export type Neighbour = z.infer<typeof neighbourSchema>;

/** The serving cell and its neighbours: rsrp and rssi in dBm, rsrq and sinr in dB. */
export const rfReadingSchema = neighbourSchema.extend({
  rat: networkTypeSchema,
  band: wholeSchema,
  tac: wholeSchema,
  cellId: labelSchema.nullable(),
  sinr: levelSchema,
  rssi: levelSchema,
  neighbours: z.array(neighbourSchema).max(MAX_NEIGHBOURS),
  /** How long before the reading the modem measured the serving cell. */
  ageMs: amountSchema.nullable(),
});
export type RfReading = z.infer<typeof rfReadingSchema>;

export function isOldReading({ ageMs }: Pick<RfReading, 'ageMs'>): boolean {
  return ageMs !== null && ageMs > OLD_AFTER_MS;
}
