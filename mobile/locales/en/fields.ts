import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  type FieldRule,
} from '@gaugelark/core/records/fieldRules';
import { OPTION_RANGES } from '@gaugelark/core/speedtest/options';

const { min, max } = OPTION_RANGES.durationS;

export default {
  notEmpty: '{{label}} must not be empty.',
  nameLength: `{{label}} must be at most ${MAX_NAME_LENGTH} characters.`,
  descriptionLength: `{{label}} must be at most ${MAX_DESCRIPTION_LENGTH} characters.`,
  oneLine: '{{label}} must be one line of text.',
  noNul: '{{label}} holds a character that cannot be saved. Type it again.',
  date: '{{label}} must be a date, such as 2030-01-31.',
  dateOrder: '{{label}} must not be before the start date.',
  email: '{{label}} must be an email address, such as name@example.com.',
  code: '{{label}} must be the 6 digits that were sent.',
  host: '{{label}} must be a host name or IP address.',
  speedSeconds: `A speed step takes ${min} to ${max} seconds.`,
  hostNeeded: 'A DNS step needs a host to look up.',
  hostUnwanted: 'Only ping and DNS steps take a host.',
} as const satisfies Record<FieldRule, string>;
