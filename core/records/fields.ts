import { z } from 'zod';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
/** Made by the sender of a draft, so that sending it again creates nothing more. */
export const draftIdSchema = z.uuid().optional();
export const instantSchema = z.iso.datetime();
export const latSchema = z.number().min(-90).max(90).nullable();
export const lonSchema = z.number().min(-180).max(180).nullable();
export const labelSchema = z.string().max(200);
export const amountSchema = z.number().nonnegative();
export const percentSchema = z.number().min(0).max(100);

export const NETWORK_TYPES = [
  '2G',
  '3G',
  'LTE',
  '5G-NSA',
  '5G-SA',
  'WIFI',
  'NONE',
  'UNKNOWN',
] as const;
export const networkTypeSchema = z.enum(NETWORK_TYPES);
export type NetworkType = z.infer<typeof networkTypeSchema>;
