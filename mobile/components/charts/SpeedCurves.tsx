import { speedIn } from '@gaugelark/core/format/quantities';
import type { SpeedUnit } from '@gaugelark/core/format/units';
import { OPTION_RANGES } from '@gaugelark/core/speedtest/options';
import { WARM_UP_MS } from '@gaugelark/core/speedtest/plan';
import type { Direction, Progress } from '@gaugelark/core/speedtest/progress';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';
import { colors } from '@/theme/tokens';
import { AxisLabel } from './AxisLabel';
import { curvePaths, curveSpanMs, roundCeiling } from './curvePaths';
import { DIRECTION_COLORS } from './directionColors';

const DIRECTIONS: Direction[] = ['download', 'upload'];
const HEIGHT = 72;
const LINE_WIDTH = 2;

interface SpeedCurvesProps {
  curves: Progress['curves'];
  unit: SpeedUnit;
}

/** Both directions' speed over time, on one scale, with the uncounted first second shaded. */
export function SpeedCurves({ curves, unit }: SpeedCurvesProps): ReactElement {
  const { t } = useTranslation('result');
  const [width, setWidth] = useState(0);
  const drawn = DIRECTIONS.flatMap((direction) => curves[direction] ?? []);
  const spanMs = Math.max(OPTION_RANGES.durationS.min * 1000, ...drawn.map(curveSpanMs));
  const peak = speedIn(Math.max(0, ...drawn.flatMap((curve) => curve.mbps)), unit);
  const ceiling = Number(roundCeiling(peak).toPrecision(2));
  const plot = { width, height: HEIGHT, spanMs, ceilingMbps: ceiling / speedIn(1, unit) };

  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.label')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View className="flex-row justify-between">
        <AxisLabel>{t('chart.warmUp')}</AxisLabel>
        {peak > 0 && <AxisLabel>{`${ceiling} ${unit}`}</AxisLabel>}
      </View>
      <Svg width="100%" height={HEIGHT + 2 * LINE_WIDTH}>
        <G transform={`translate(0 ${LINE_WIDTH})`}>
          <Rect width={(width * WARM_UP_MS) / spanMs} height={HEIGHT} fill={colors.sunken} />
          <Line x2={width} stroke={colors.line} strokeDasharray={[3, 3]} />
          <Line x2={width} y1={HEIGHT} y2={HEIGHT} stroke={colors.line} />
          {DIRECTIONS.map((direction) => {
            const paths = curves[direction] && curvePaths(curves[direction], plot);
            const color = colors[DIRECTION_COLORS[direction]];
            return (
              paths && (
                <G key={direction} testID={`curve-${direction}`}>
                  <Path d={paths.area} fill={color} fillOpacity={0.09} />
                  <Path
                    d={paths.line}
                    fill="none"
                    stroke={color}
                    strokeWidth={LINE_WIDTH}
                    strokeLinejoin="round"
                  />
                </G>
              )
            );
          })}
        </G>
      </Svg>
      <View className="flex-row justify-between">
        <AxisLabel>{t('chart.seconds', { seconds: 0 })}</AxisLabel>
        <AxisLabel>{t('chart.seconds', { seconds: Math.round(spanMs / 1000) })}</AxisLabel>
      </View>
    </View>
  );
}
