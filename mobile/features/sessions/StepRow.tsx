import type { TestResult } from '@gaugelark/core/records/testResult';
import type { SequenceStep } from '@gaugelark/core/records/testSequence';
import type { NewStep } from '@gaugelark/core/sessions/sessionRecords';
import { wentUnanswered } from '@gaugelark/core/sessions/stepFigures';
import type { TFunction } from 'i18next';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/features/units/useFormat';

const TONES = {
  done: 'good',
  failed: 'danger',
  unanswered: 'caution',
  refused: 'caution',
} as const;

export function nameStep(
  step: Pick<SequenceStep, 'type' | 'target'>,
  t: TFunction<'drive'>,
): string {
  const name = t(`stepTypes.${step.type}`);
  return step.target === null ? name : t('steps.fromServer', { name, target: step.target });
}

interface StepRowProps {
  step: NewStep;
  speeds?: Pick<TestResult, 'downloadMbps' | 'uploadMbps'>;
}

export function StepRow({ step, speeds }: StepRowProps): ReactElement {
  const { t } = useTranslation('drive');
  const format = useFormat();
  const { reason, latencyMs, lossPct } = step;
  const outcome = wentUnanswered(step) ? 'unanswered' : step.outcome;
  const knownReasons: Record<string, string> = t('reasons', { returnObjects: true });
  const details = [
    moment(step.ts).format('HH:mm:ss'),
    reason && (Object.hasOwn(knownReasons, reason) ? knownReasons[reason] : reason),
    speeds &&
      t('steps.speeds', {
        download: format.speed(speeds.downloadMbps).text,
        upload: format.speed(speeds.uploadMbps).text,
      }),
    latencyMs !== null && format.milliseconds(latencyMs).text,
    lossPct !== null && t('steps.loss', { loss: format.percent(lossPct).text }),
  ];
  return (
    <View accessible testID="step-row" className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="strong">{nameStep(step, t)}</Text>
        <Text tabular variant="caption" color="inkSoft">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <StatusPill label={t(`outcomes.${outcome}`)} tone={TONES[outcome]} />
    </View>
  );
}
