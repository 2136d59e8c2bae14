import { figuresOf } from '@gaugelark/core/sessions/sessionFigures';
import type { SessionRecords } from '@gaugelark/core/sessions/sessionRecords';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { FactLine } from '@/components/ui/FactLine';
import { useFormat } from '@/features/units/useFormat';

export function SessionFiguresCard({ records }: { records: SessionRecords }): ReactElement {
  const { t } = useTranslation('drive');
  const format = useFormat();
  const { session, samples, steps } = records;
  const { medianRsrp, medianLatencyMs, outageCount, gapMs, ...figures } = useMemo(
    () => figuresOf(records),
    [records],
  );
  const stepRows = [
    ['latency', medianLatencyMs === null ? null : format.milliseconds(medianLatencyMs).text],
    ['steps', `${steps.length}`],
    ['failed', `${figures.failedCount}`],
    ['unanswered', `${figures.unansweredCount}`],
    ['refused', `${figures.refusedCount}`],
  ] as const;
  // A row that does not apply to this kind of session is left out.
  const rows = [
    ['duration', format.duration(figures.durationMs)],
    ['distance', session.distanceM === null ? undefined : format.distance(session.distanceM).text],
    [session.kind === 'inbuilding' ? 'points' : 'samples', `${samples.length}`],
    ['rsrp', medianRsrp === null ? null : t('dBm', { level: `${medianRsrp}`.replace('-', '−') })],
    ...(session.kind === 'engineering' ? [] : stepRows),
    ['outages', outageCount?.toString()],
    ['gaps', gapMs === null ? undefined : format.duration(gapMs)],
  ] as const;
  return (
    <Card testID="session-figures">
      {rows.map(
        ([name, value]) =>
          value !== undefined && (
            <FactLine
              key={name}
              label={t(`figures.${name}`)}
              value={value}
              missing={t('figures.none')}
              testID={`session-${name}`}
            />
          ),
      )}
    </Card>
  );
}
