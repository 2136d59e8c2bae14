import { groupBySource, mediansOf } from '@gaugelark/core/results/sources';
import type { ResultSummary } from '@gaugelark/core/storage/resultKind';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { sourceLabel } from './labels';
import { Readings, useReadingsText } from './Readings';

function Medians({ results }: { results: ResultSummary[] }): ReactElement {
  const { t } = useTranslation('history');
  const describe = useReadingsText();
  return (
    <>
      <SectionTitle>{t('medians.title')}</SectionTitle>
      <Card className="gap-3">
        {groupBySource(results).map((group) => {
          const name = sourceLabel(group);
          const tests = t('count', { count: group.results.length });
          const medians = mediansOf(group.results);
          return (
            <View
              key={group.source}
              accessible
              role="group"
              aria-label={describe(t('medians.name', { name, tests }), medians)}
              className="gap-1"
            >
              <View className="flex-row items-baseline gap-3">
                <Text variant="strong" numberOfLines={2} className="flex-1">
                  {name}
                </Text>
                <Text variant="caption" color="inkSoft">
                  {tests}
                </Text>
              </View>
              <Readings figures={medians} />
            </View>
          );
        })}
      </Card>
      <SectionTitle>{t('listTitle')}</SectionTitle>
    </>
  );
}

/** Sorting thousands of figures is not repeated at each tick of a checkbox. */
export const CarrierMedians = memo(Medians);
