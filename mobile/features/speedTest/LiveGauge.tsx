import { speedIn } from '@gaugelark/core/format/quantities';
import type { SpeedUnit } from '@gaugelark/core/format/units';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { dialShare } from '@/components/charts/dial';
import { DIRECTION_COLORS } from '@/components/charts/directionColors';
import { Gauge } from '@/components/charts/Gauge';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/features/units/useFormat';
import { stepOf, type LiveProgress } from './liveProgress';

/** One fixed scale from EDGE to multi-gigabit, so that a place on the dial always means the same. */
const MARKS: Record<SpeedUnit, readonly number[]> = {
  Mbps: [0, 1, 5, 10, 25, 50, 100, 250, 500, 1000, 5000],
  'MB/s': [0, 0.1, 0.5, 1, 2.5, 5, 10, 25, 50, 100, 500],
};

/** Longer than the gap between snapshots, so that the arc never stops between two of them. */
const GLIDE = { duration: 300, easing: Easing.out(Easing.quad) };

/** More characters than this would reach the marks on a narrow screen. */
const WIDEST_READING = 5;

export function LiveGauge({ live }: { live: LiveProgress }): ReactElement {
  const { t } = useTranslation('speedTest');
  const { speedUnit: unit } = useFormat();
  const step = useStore(live, stepOf);
  const share = useSharedValue(0);

  useEffect(
    () =>
      live.subscribe((now, before) => {
        const mbps = now?.liveMbps ?? 0;
        if (mbps === (before?.liveMbps ?? 0)) return;
        share.set(withTiming(dialShare(speedIn(mbps, unit), MARKS[unit]), GLIDE));
      }),
    [live, share, unit],
  );

  const color = DIRECTION_COLORS[step === 'upload' ? 'upload' : 'download'];
  return (
    <Gauge share={share} marks={MARKS[unit]} color={color}>
      <View accessible className="items-center">
        <Reading live={live} />
        <Text variant="strong" color="inkSoft" maxFontSizeMultiplier={1.2}>
          {t(`gauge.${step ?? 'ready'}`, { unit })}
        </Text>
      </View>
    </Gauge>
  );
}

function Reading({ live }: { live: LiveProgress }): ReactElement {
  const { speed } = useFormat();
  // Chosen as text, so that a change too small to show redraws nothing.
  const value = useStore(live, (progress) => speed(progress?.liveMbps ?? null).value);
  return (
    <Text
      tabular
      testID="gauge-reading"
      color={value === speed(null).value ? 'outline' : 'ink'}
      variant={value.length > WIDEST_READING ? 'figure' : 'gauge'}
    >
      {value}
    </Text>
  );
}
