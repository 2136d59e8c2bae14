import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '@/features/units/useFormat';
import { announce } from '@/services/announce';
import { stepOf, type Step } from './liveProgress';
import type { SpeedTest, TestState } from './useSpeedTest';

type Figures = Record<'latencyMs' | 'downloadMbps' | 'uploadMbps', number | null>;

/** Tells a screen reader each phase as it begins, with the figure before it, and how it ended. */
export function useAnnouncements({ live, state }: SpeedTest): void {
  const { t } = useTranslation('speedTest');
  const format = useFormat();

  const sayFigures = useEffectEvent((moment: Step | 'result', figures: Figures) =>
    announce(
      t(`spoken.${moment}`, {
        latency: format.milliseconds(figures.latencyMs).text,
        download: format.speed(figures.downloadMbps).text,
        upload: format.speed(figures.uploadMbps).text,
      }),
    ),
  );

  const sayOutcome = useEffectEvent((outcome: TestState) => {
    if (outcome.status === 'saved') sayFigures('result', outcome.result);
    // Elsewhere these are live regions, which VoiceOver does not have.
    if (Platform.OS !== 'ios') return;
    if (outcome.status === 'failed') announce(t(`failure.${outcome.failure}.title`));
    if (outcome.status === 'cancelled') announce(t('cancelled'));
    if (outcome.status === 'unsaved') announce(t('unsaved.title'));
  });

  useEffect(
    () =>
      live.subscribe((now, before) => {
        const step = stepOf(now);
        if (now && step && step !== stepOf(before)) sayFigures(step, now);
      }),
    [live],
  );
  useEffect(() => sayOutcome(state), [state]);
}
