import { NETWORK_TYPES } from '@gaugelark/core/records/fields';
import { carriedBy, groupBySource } from '@gaugelark/core/results/sources';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { writeDay } from '@/features/campaigns/days';
import { DayRangeForm } from './DayRangeForm';
import { networkLabel, sourceLabel } from './labels';
import { daysOf, PERIODS, type Period } from './periods';
import type { FilteredResults } from './useFilteredResults';

/** Offers the carriers and network types that the saved results have. */
export function FilterBar({ all, filters, change }: FilteredResults): ReactElement {
  const { t } = useTranslation('history');
  const [typing, setTyping] = useState(false);
  const sources = useMemo(() => groupBySource(all), [all]);
  const types = useMemo(() => new Set(all.map(carriedBy)), [all]);
  const any = { value: null, label: t('filters.any') };
  const { source, networkType, period } = filters;
  const typed = typeof period === 'object' ? period : null;

  function choosePeriod(choice: Period | 'typed' | null): void {
    setTyping(choice === 'typed');
    if (choice !== 'typed') change({ period: choice });
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <ChoiceChip
          label={t('filters.carrier')}
          value={source}
          choices={[any, ...sources.map((one) => ({ value: one.source, label: sourceLabel(one) }))]}
          onChange={(value) => change({ source: value })}
        />
        <ChoiceChip
          label={t('filters.network')}
          value={networkType}
          choices={[
            any,
            ...NETWORK_TYPES.filter((type) => types.has(type) || type === networkType).map(
              (type) => ({ value: type, label: networkLabel(type) }),
            ),
          ]}
          onChange={(value) => change({ networkType: value })}
        />
        <ChoiceChip<Period | 'typed'>
          label={t('filters.date')}
          value={typeof period === 'string' ? period : period && 'typed'}
          text={
            typed
              ? t('days.range', { from: writeDay(typed.from), to: writeDay(typed.to) })
              : undefined
          }
          choices={[
            any,
            ...[...PERIODS, 'typed' as const].map((value) => ({
              value,
              label: t(`periods.${value}`),
            })),
          ]}
          onChange={choosePeriod}
        />
      </View>
      {typing && (
        <DayRangeForm
          initial={daysOf(period ?? 'month')}
          onCancel={() => setTyping(false)}
          onApply={(days) => {
            setTyping(false);
            change({ period: days });
          }}
        />
      )}
    </>
  );
}
