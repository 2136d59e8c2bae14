import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;

/** One line that a person typed, without the spaces around it. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'must not be empty')
  .max(MAX_NAME_LENGTH, `must be at most ${MAX_NAME_LENGTH} characters`)
  .refine((text) => !/[\x00-\x1f\x7f]/.test(text), 'must be one line of text');

export const daySchema = z.iso.date('must be a date, such as 2030-01-31');
