import i18next from 'i18next';
import { z } from 'zod';
import { readTypedDay, writeDay } from './days';

/** Turns a date as typed into the day that the server takes. */
export const typedDaySchema = z.string().transform((text, context) => {
  const typed = readTypedDay(text);
  if (typed.ok) return typed.day;
  const readings = typed.problem === 'ambiguous' ? typed.readings.map(writeDay) : [];
  context.addIssue(
    i18next.t(`campaigns:days.${typed.problem}`, {
      readings: readings.join(i18next.t('campaigns:days.or')),
    }),
  );
  return z.NEVER;
});
