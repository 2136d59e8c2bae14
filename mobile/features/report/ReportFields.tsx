import { FEEDBACK_CATEGORIES } from '@gaugelark/core/records/feedback';
import type { ResultSummary } from '@gaugelark/core/storage/resultKind';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FieldNote } from '@/components/ui/FieldNote';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useReadingsText } from '@/features/history/Readings';
import { DestinationNote } from '@/features/signIn/DestinationNote';
import { useFormat } from '@/features/units/useFormat';
import { describeLength, type ReportValues } from './reportForm';

interface ReportFieldsProps {
  control: Control<ReportValues>;
  latest: UseQueryResult<ResultSummary | null>;
}

export function ReportFields({ control, latest }: ReportFieldsProps): ReactElement {
  const { t } = useTranslation('report');
  const format = useFormat();
  const describe = useReadingsText();
  const category = useController({ control, name: 'category' });
  const attach = useController({ control, name: 'attach' });
  const length = describeLength(useWatch({ control, name: 'text' }));
  const whyNoResult = t(latest.isError ? 'resultFailed' : 'noResult');
  return (
    <>
      <Card className="gap-4">
        <ChoiceField
          label={t('category')}
          value={category.field.value}
          choices={FEEDBACK_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
          onChange={category.field.onChange}
          error={category.fieldState.error?.message}
        />
        <TextField
          multiline
          control={control}
          name="text"
          label={t('text')}
          hint={length}
          describeError={() => length}
        />
        {!latest.isPending && (
          <SwitchRow
            label={t('attach')}
            hint={
              latest.data ? describe(format.time(latest.data.createdAt), latest.data) : whyNoResult
            }
            disabled={!latest.data}
            value={attach.field.value}
            onChange={attach.field.onChange}
          />
        )}
      </Card>
      <FieldNote hint={t('place')} />
      <DestinationNote />
    </>
  );
}
