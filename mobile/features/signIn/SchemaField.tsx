import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';

/** For addresses, hosts, dates and codes, which a keyboard should leave as they are typed. */
export const LITERAL = { autoCapitalize: 'none', autoCorrect: false } as const;

/** A field checked by the server's own schema, whose "must be…" becomes a sentence on the label. */
export function SchemaField<Values extends FieldValues, Parsed>(
  props: ComponentProps<typeof TextField<Values, Parsed>>,
): ReactElement {
  const { t } = useTranslation('signIn');
  const describe = (problem: string): string =>
    /^[a-z]/.test(problem) ? t('fieldProblem', { label: props.label, problem }) : problem;
  return <TextField describeError={describe} {...props} />;
}
