import type { StepRecord } from '@gaugelark/core/records/stepRecord';
import type { StepSpeeds } from '@gaugelark/core/sessions/sessionRecords';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StepRow } from './StepRow';

interface StepListProps {
  steps: readonly StepRecord[];
  results?: readonly StepSpeeds[];
}

/** A long drive has thousands of steps, so they are shown a page at a time. */
const PAGE = 25;

export function StepList({ steps, results }: StepListProps): ReactElement | null {
  const { t } = useTranslation('drive');
  const [from, setFrom] = useState(0);
  if (steps.length === 0) return null;
  const to = Math.min(steps.length, from + PAGE);
  return (
    <>
      <SectionTitle>{t('steps.title', { from: from + 1, to, total: steps.length })}</SectionTitle>
      <Card className="gap-3">
        {from > 0 && (
          <Button variant="quiet" label={t('steps.earlier')} onPress={() => setFrom(from - PAGE)} />
        )}
        {steps.slice(from, to).map((step) => (
          <StepRow
            key={step.id}
            step={step}
            speeds={results?.find(({ id }) => id === step.resultId)}
          />
        ))}
        {to < steps.length && (
          <Button variant="quiet" label={t('steps.later')} onPress={() => setFrom(to)} />
        )}
      </Card>
    </>
  );
}
