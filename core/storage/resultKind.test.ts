import { expect, it } from 'vitest';
import { sampleResult } from '../records/testing/sampleResult';
import { RESULT_KIND } from './resultKind';

const fits = (value: unknown) => RESULT_KIND.summarySchema.safeParse(value).success;
const summary = RESULT_KIND.summarise(sampleResult());

it('takes a stored summary only if each of its fields has the right type', () => {
  expect([summary, { ...summary, carrier: null }].map(fits)).toEqual([true, true]);
  const broken = Object.keys(summary).flatMap((field) =>
    [undefined, {}].map((value) => ({ ...summary, [field]: value })),
  );
  expect([null, 'text', { ...summary, networkType: '7G' }, ...broken].filter(fits)).toEqual([]);
});
