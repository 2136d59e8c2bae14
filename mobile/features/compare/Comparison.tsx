import type { TestResult } from '@gaugelark/core/records/testResult';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Columns } from '@/components/charts/Columns';
import { DIRECTION_COLORS } from '@/components/charts/directionColors';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { creditedNetwork } from '@/features/history/labels';
import { caveatsOf } from '@/features/results/ResultNotices';
import { useFormat } from '@/features/units/useFormat';

const MEASURES = [
  { name: 'download', field: 'downloadMbps', unit: 'speed', color: DIRECTION_COLORS.download },
  { name: 'upload', field: 'uploadMbps', unit: 'speed', color: DIRECTION_COLORS.upload },
  { name: 'latency', field: 'latencyMs', unit: 'milliseconds', color: 'outline' },
] as const;

function letterOf(position: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + position);
}

export function Comparison({ results }: { results: TestResult[] }): ReactElement {
  return (
    <>
      <Card className="gap-2">
        {results.map((result, at) => (
          <KeyRow key={result.id} letter={letterOf(at)} result={result} />
        ))}
      </Card>
      {MEASURES.map((measure) => (
        <Chart key={measure.name} measure={measure} results={results} />
      ))}
    </>
  );
}

function KeyRow({ letter, result }: { letter: string; result: TestResult }): ReactElement {
  const { t } = useTranslation('result');
  const time = useFormat().time(result.createdAt);
  return (
    <View accessible className="flex-row items-baseline gap-2" testID="compare-key">
      <Text variant="strong" color="wine" className="min-w-4">
        {letter}
      </Text>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong">{time}</Text>
          <Text variant="caption" color="inkSoft" numberOfLines={2} className="max-w-full">
            {creditedNetwork(result)}
          </Text>
        </View>
        {caveatsOf(result).map(({ limit }) => (
          <Text key={limit} variant="caption" color="caution">
            {t(`share.${limit}`)}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface ChartProps {
  measure: (typeof MEASURES)[number];
  results: TestResult[];
}

function Chart({ measure, results }: ChartProps): ReactElement {
  const { t } = useTranslation(['compare', 'result', 'common']);
  const write = useFormat()[measure.unit];
  const title = t(`result:${measure.name}`);
  const { unit } = write(null);
  const columns = results.map((result, at) => {
    const amount = result[measure.field];
    return { name: letterOf(at), amount, text: write(amount).value };
  });
  const value = columns.map(({ name, text }) => `${name} ${text} ${unit}`).join(', ');
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="strong">
          {title}
        </Text>
        <Text variant="caption" color="inkSoft">
          {t(`better.${measure.unit}`, { unit })}
        </Text>
      </View>
      <Columns
        label={t('common:labelled', { label: title, value })}
        columns={columns}
        color={measure.color}
      />
    </Card>
  );
}
