import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { z } from 'zod';
import { codeVerificationSchema } from '../api/signIn';
import { campaignDraftSchema, stepDraftSchema } from './campaign';
import { FIELD_RULES, ruleOf } from './fieldRules';
import { memberDraftSchema } from './member';
import { STEP_TYPES } from './testSequence';
import { workOrderDraftSchema } from './workOrder';

it('names a rule, which a form can translate, for whatever is wrong with typed text', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1 }),
    fc.constantFrom(' ', 'a\0b', 'x'.repeat(300), 'x'.repeat(3000), '2030-01-01', '2030-02-30'),
  );
  const steps = fc.record({
    type: fc.constantFrom(...STEP_TYPES),
    durationS: fc.integer({ min: 1, max: 60 }),
    target: fc.option(typed),
  });
  const sequence = { name: 'S', loop: true, steps: [{ type: 'idle', durationS: 1, target: null }] };
  const order = { campaignId: 'c', type: 'drive', assigneeId: null };
  const broken = new Set<string | null>();
  for (const [a, b, step] of fc.sample(fc.tuple(typed, typed, steps), { seed: 5, numRuns: 500 })) {
    const forms: [z.ZodType, object][] = [
      [campaignDraftSchema, { name: a, description: a, startDate: a, endDate: b, sequence }],
      [stepDraftSchema, step],
      [workOrderDraftSchema, { ...order, title: a, siteName: b, dueDate: b }],
      [memberDraftSchema, { email: a, role: 'engineer' }],
      [codeVerificationSchema, { email: a, code: b }],
    ];
    const issues = forms.flatMap(([schema, form]) => schema.safeParse(form).error?.issues ?? []);
    for (const { message } of issues) broken.add(ruleOf(message) ?? message);
  }
  expect(broken).toEqual(new Set(Object.keys(FIELD_RULES)));
});
