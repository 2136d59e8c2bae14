import { z } from 'zod';
import { FIELD_RULES, MAX_NAME_LENGTH } from './fieldRules';

/** One line that a person typed, without the spaces around it. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, FIELD_RULES.notEmpty)
  .max(MAX_NAME_LENGTH, FIELD_RULES.nameLength)
  .refine((text) => !/[\x00-\x1f\x7f]/.test(text), FIELD_RULES.oneLine);

export const daySchema = z.iso.date(FIELD_RULES.date);
