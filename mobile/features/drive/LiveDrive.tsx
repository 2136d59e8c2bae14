import type { DriveStatus } from '@gaugelark/core/drive/driveRig';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MapPanel } from '@/components/map/MapPanel';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { SessionStatePill } from '@/features/sessions/SessionStatePill';
import { nameStep, StepRow } from '@/features/sessions/StepRow';
import { useFormat } from '@/features/units/useFormat';
import { useDrive } from '@/stores/drive';
import { DriveAlarms, DriveHints } from './DriveNotices';

const MAP_HEIGHT = 280;

export function LiveDrive(): ReactElement | null {
  const status = useDrive((drive) => drive.status);
  if (!status) return null;
  const { track: points, scale, lastStep } = status;
  return (
    <>
      <DriveAlarms status={status} />
      <Card className="gap-3">
        <CurrentStep status={status} />
        <Counters status={status} />
      </Card>
      <MapPanel content={{ kind: 'track', points, scale }} height={MAP_HEIGHT} />
      {lastStep && (
        <Card>
          <StepRow step={lastStep} />
        </Card>
      )}
      <DriveHints status={status} />
    </>
  );
}

function CurrentStep({ status }: { status: DriveStatus }): ReactElement {
  const { t } = useTranslation('drive');
  const { steps } = status.sequence;
  const index = status.stepIndex ?? steps.length;
  const step = steps[index];
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="strong" testID="drive-step" className="shrink">
        {step
          ? t('step', { number: index + 1, total: steps.length, name: nameStep(step, t) })
          : t('sequenceDone')}
      </Text>
      <SessionStatePill state={status.session.state} />
    </View>
  );
}

function Counters({ status }: { status: DriveStatus }): ReactElement {
  const { t } = useTranslation('drive');
  const format = useFormat();
  const { value, unit } = format.distance(status.session.distanceM);
  const time = format.duration(Math.floor(status.elapsedMs / 1000) * 1000);
  return (
    <>
      <View className="flex-row gap-2">
        <Figure label={t('counters.time')} value={time} />
        <Figure label={t('counters.distance')} value={value} unit={unit} testID="drive-distance" />
      </View>
      <View className="flex-row gap-2">
        <Figure
          label={t('counters.samples')}
          value={`${status.sampleCount}`}
          testID="drive-samples"
        />
        <Figure label={t('counters.steps')} value={`${status.stepCount}`} testID="drive-steps" />
      </View>
    </>
  );
}
