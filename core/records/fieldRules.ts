import { OPTION_RANGES } from '../speedtest/options';

export const MAX_NAME_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 2000;

const SPEED_SECONDS = OPTION_RANGES.durationS;

/**
 * What the API and the command say, after a field's name, when a typed field breaks a rule. A form
 * finds the rule with `ruleOf`, and says it in the user's language.
 */
export const FIELD_RULES = {
  notEmpty: 'must not be empty',
  nameLength: `must be at most ${MAX_NAME_LENGTH} characters`,
  descriptionLength: `must be at most ${MAX_DESCRIPTION_LENGTH} characters`,
  oneLine: 'must be one line of text',
  noNul: 'must not contain a NUL character',
  date: 'must be a date, such as 2030-01-31',
  dateOrder: 'must not be before the start date',
  email: 'must be an email address, such as name@example.com',
  code: 'must be the 6 digits that were sent',
  host: 'must be a host name or IP address',
  speedSeconds: `A speed step takes ${SPEED_SECONDS.min} to ${SPEED_SECONDS.max} seconds`,
  hostNeeded: 'A dns step needs a host to look up',
  hostUnwanted: 'Only ping and dns steps take a host',
} as const;
export type FieldRule = keyof typeof FIELD_RULES;

export function ruleOf(message: string): FieldRule | null {
  const rules = Object.keys(FIELD_RULES) as FieldRule[];
  return rules.find((rule) => FIELD_RULES[rule] === message) ?? null;
}
