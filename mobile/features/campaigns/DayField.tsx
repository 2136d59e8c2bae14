import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LITERAL, SchemaField } from '@/components/ui/SchemaField';
import { readTypedDay, writeDay } from './days';

interface DayFieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
}

/** A date typed in any spelling. The line under it says which day was understood. */
export function DayField<Values extends FieldValues, Parsed>(
  props: DayFieldProps<Values, Parsed>,
): ReactElement {
  const { t } = useTranslation('campaigns');
  const typed = readTypedDay(useWatch({ control: props.control, name: props.name }));
  const hint = typed.ok ? t('days.read', { day: writeDay(typed.day) }) : t('days.hint');
  return <SchemaField {...LITERAL} {...props} hint={hint} />;
}
