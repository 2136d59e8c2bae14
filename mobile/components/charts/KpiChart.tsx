import { formatDuration } from '@gaugelark/core/format/quantities';
import { formatKpi, type Kpi } from '@gaugelark/core/format/signal';
import type { KpiSeries } from '@gaugelark/core/rf/kpiSeries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/tokens';
import { AxisLabel } from './AxisLabel';
import { kpiPath, levelAxisOf } from './kpiPlot';

const HEIGHT = 132;
const LINE_WIDTH = 2;
const MIN_SPAN_MS = 60_000;
const GRID_SHARES = [0, 0.5, 1];

/** One signal KPI over time. The line breaks wherever nothing was measured. */
export function KpiChart({ kpi, series }: { kpi: Kpi; series: KpiSeries }): ReactElement {
  const { t } = useTranslation(['engineering', 'rf']);
  const [width, setWidth] = useState(0);
  const name = t(`rf:fields.${kpi}`);
  if (!series.range) return <Text color="inkSoft">{t('chart.noValue', { kpi: name })}</Text>;

  const axis = levelAxisOf(series.range);
  const spanMs = Math.max(MIN_SPAN_MS, series.spanMs);
  const plot = { ...axis, spanMs, width: Math.max(0, width - 2 * LINE_WIDTH), height: HEIGHT };
  const lowest = formatKpi(kpi, series.range.lowest).text;
  const highest = formatKpi(kpi, series.range.highest).text;
  return (
    <View accessible role="img" aria-label={t('chart.label', { kpi: name, lowest, highest })}>
      <View className="flex-row gap-2">
        <View className="items-end justify-between" style={{ height: HEIGHT + 2 * LINE_WIDTH }}>
          {GRID_SHARES.map((share) => (
            <AxisLabel key={share}>
              {formatKpi(kpi, axis.top - share * (axis.top - axis.bottom)).value}
            </AxisLabel>
          ))}
        </View>
        <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg width="100%" height={HEIGHT + 2 * LINE_WIDTH}>
            <G transform={`translate(${LINE_WIDTH} ${LINE_WIDTH})`}>
              {GRID_SHARES.map((share) => share * HEIGHT).map((y) => (
                <Line key={y} x2={plot.width} y1={y} y2={y} stroke={colors.line} />
              ))}
              <Path
                d={kpiPath(series.runs, plot)}
                fill="none"
                stroke={colors.wine}
                strokeWidth={LINE_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </G>
          </Svg>
          <View className="flex-row justify-between">
            <AxisLabel>{formatDuration(0)}</AxisLabel>
            <AxisLabel>{formatDuration(spanMs)}</AxisLabel>
          </View>
        </View>
      </View>
      <Text tabular variant="caption" className="mt-2">
        {t('chart.range', { lowest, highest })}
      </Text>
    </View>
  );
}
