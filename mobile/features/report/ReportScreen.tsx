import type { ResultSummary } from '@gaugelark/core/storage/resultKind';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useLatestResult } from '@/features/results/queries';
import { saveReport } from '@/repositories/feedback';
import { newId } from '@/services/ids';
import { beginLocating } from '@/services/location';
import { ReportFields } from './ReportFields';
import { reportFormSchema, type ReportValues } from './reportForm';
import { SavedReportScreen } from './SavedReportScreen';

export function ReportScreen(): ReactElement {
  const { t } = useTranslation('report');
  // One id for the screen, so that a double tap or a retry never makes two reports.
  const [id] = useState(newId);
  const [readPlace] = useState(beginLocating);
  const latest = useLatestResult();
  const { control, handleSubmit } = useForm<ReportValues>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { text: '', attach: false },
    mode: 'onChange',
  });
  const { dirtyFields } = useFormState({ control });
  const save = useMutation({
    mutationFn: async ({ attach, ...fields }: ReportValues) => {
      const result: ResultSummary | null = (attach && latest.data) || null;
      const draft = { ...fields, id, resultId: result?.id ?? null, place: readPlace() };
      return { ...(await saveReport(draft)), result };
    },
  });

  if (save.data) return <SavedReportScreen {...save.data} />;
  return (
    <Screen
      title={t('title')}
      footer={
        <>
          {save.error && (
            <Notice tone="danger" message={t('saveFailed', { reason: save.error.message })} />
          )}
          <Button
            pill
            label={t('save')}
            busy={save.isPending}
            onPress={handleSubmit((values) => save.mutate(values))}
          />
        </>
      }
    >
      <ReportFields control={control} latest={latest} />
      <DiscardGuard unsaved={dirtyFields.text === true} />
    </Screen>
  );
}
