import { ruleOf } from '@gaugelark/core/records/fieldRules';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

/** For addresses, hosts, dates and codes, which a keyboard should leave as they are typed. */
export const LITERAL = { autoCapitalize: 'none', autoCorrect: false } as const;

/** A field checked by the server's own schema, with each broken rule put in the user's words. */
export function SchemaField<Values extends FieldValues, Parsed>(
  props: ComponentProps<typeof TextField<Values, Parsed>>,
): ReactElement {
  const { t } = useTranslation('fields');
  function describe(message: string): string {
    const rule = ruleOf(message);
    // A form's own checks, such as that of a typed date, are worded already.
    return rule ? t(rule, { label: props.label }) : message;
  }
  return <TextField describeError={describe} {...props} />;
}
