import { STARTING, type Progress } from '@gaugelark/core/speedtest/progress';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { SpeedCurves } from '@/components/charts/SpeedCurves';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { asFigure, LatencyFigures } from '@/features/results/ResultFigures';
import { useFormat } from '@/features/units/useFormat';
import type { LiveProgress } from './liveProgress';

interface LiveProps {
  live: LiveProgress;
}

/** Changes only when a curve gains a step, which is less often than snapshots come. */
function stepCounts(progress: Progress | null): string {
  const { download, upload } = (progress ?? STARTING).curves;
  return `${download?.mbps.length} ${upload?.mbps.length}`;
}

function endedFigures(progress: Progress | null) {
  const { latencyMs, jitterMs, lossPct, downloadMbps, uploadMbps } = progress ?? STARTING;
  return { latencyMs, jitterMs, lossPct, downloadMbps, uploadMbps };
}

export const LiveCards = memo(function LiveCards({ live }: LiveProps): ReactElement {
  return (
    <>
      <Card className="py-3">
        <LiveCurves live={live} />
      </Card>
      <Card className="gap-3">
        <LiveFigures live={live} />
      </Card>
    </>
  );
});

function LiveCurves({ live }: LiveProps): ReactElement {
  const { speedUnit } = useFormat();
  useStore(live, stepCounts);
  return <SpeedCurves curves={(live.getState() ?? STARTING).curves} unit={speedUnit} />;
}

function LiveFigures({ live }: LiveProps): ReactElement {
  const { t } = useTranslation('result');
  const { speed } = useFormat();
  const figures = useStore(live, useShallow(endedFigures));
  return (
    <>
      <LatencyFigures values={figures} />
      <View className="flex-row gap-2">
        <Figure label={t('download')} {...asFigure(figures.downloadMbps, speed)} />
        <Figure label={t('upload')} {...asFigure(figures.uploadMbps, speed)} />
        <DataUsed live={live} />
      </View>
    </>
  );
}

function DataUsed({ live }: LiveProps): ReactElement {
  const { t } = useTranslation('result');
  const { bytes } = useFormat();
  const used = useStore(
    live,
    useShallow((progress) => asFigure(progress?.bytesUsed || null, bytes)),
  );
  return <Figure label={t('dataUsed')} {...used} />;
}
