import { COMPARED_COUNT } from '@gaugelark/core/results/comparison';
import type { ResultSummary } from '@gaugelark/core/storage/resultKind';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { List } from '@/components/ui/List';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StartTestButton } from '@/features/home/StartTestButton';
import { useResultList } from '@/features/results/queries';
import type { ResultList } from '@/repositories/results';
import { showToast } from '@/services/toast';
import { CarrierMedians } from './CarrierMedians';
import { CompareActions } from './CompareActions';
import { FilterBar } from './FilterBar';
import { HistoryRow } from './HistoryRow';
import { UnreadNotices } from './UnreadNotices';
import { NO_FILTERS, useFilteredResults, type FilteredResults } from './useFilteredResults';

const NO_RESULTS: ResultSummary[] = [];
/** The list places every row that it is given, so the rest wait until the user scrolls near them. */
const FIRST_ROWS = 200;
/** A phone's default. A browser's is twice this, and doubles the rows drawn at each change. */
const DRAW_DISTANCE = 250;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation('history');
  const query = useResultList();
  const filtered = useFilteredResults(query.data?.results ?? NO_RESULTS);
  // It outlasts a change of filter, so that results of two carriers can be picked.
  const [selected, setSelected] = useState<string[] | null>(null);
  const total = filtered.all.length;

  function press(id: string): void {
    if (selected === null) router.navigate(`/results/${id}`);
    else if (selected.includes(id)) setSelected(selected.filter((other) => other !== id));
    else if (selected.length < COMPARED_COUNT.max) setSelected([...selected, id]);
    else showToast(t('choice.full', COMPARED_COUNT));
  }

  function subtitle(): string {
    if (selected) return t('choice.hint', COMPARED_COUNT);
    const tests = t('count', { count: total });
    const count = filtered.shown.length;
    return count === total ? tests : t('matching', { count, tests });
  }

  function footer(): ReactElement | null {
    if (total >= COMPARED_COUNT.min) {
      return <CompareActions selected={selected} onChange={setSelected} />;
    }
    return query.data ? <StartTestButton /> : null;
  }

  return (
    <Screen
      title={t('title')}
      subtitle={total > 0 ? subtitle() : undefined}
      scroll={total === 0}
      footer={footer()}
    >
      <QueryView query={query} loading={<Skeleton count={5} />} failureTitle={t('loadFailed')}>
        {(list) =>
          total > 0 ? (
            <Results list={list} filtered={filtered} selected={selected} onPress={press} />
          ) : (
            <>
              <UnreadNotices list={list} />
              <EmptyView icon={Clock} title={t('empty.title')} message={t('empty.message')} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

interface ResultsProps {
  list: ResultList;
  filtered: FilteredResults;
  selected: string[] | null;
  onPress: (id: string) => void;
}

function Results({ list, filtered, selected, onPress }: ResultsProps): ReactElement {
  const { t } = useTranslation('history');
  const { shown, change } = filtered;
  const [whole, setWhole] = useState(false);
  const rows = useMemo(() => (whole ? shown : shown.slice(0, FIRST_ROWS)), [shown, whole]);
  return (
    <List
      data={rows}
      drawDistance={DRAW_DISTANCE}
      onEndReachedThreshold={3}
      onEndReached={() => rows.length < shown.length && setWhole(true)}
      keyExtractor={(result) => result.id}
      renderItem={({ item }) => (
        <HistoryRow result={item} checked={selected?.includes(item.id)} onPress={onPress} />
      )}
      ListHeaderComponent={
        <View className="gap-gap pb-gap">
          <UnreadNotices list={list} />
          <FilterBar {...filtered} />
          {shown.length > 0 && <CarrierMedians results={shown} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyView icon={SearchX} title={t('filters.noMatch')} message={t('filters.noMatchHint')}>
          <Button variant="outline" label={t('filters.clear')} onPress={() => change(NO_FILTERS)} />
        </EmptyView>
      }
    />
  );
}
