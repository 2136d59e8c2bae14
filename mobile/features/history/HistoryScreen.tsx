import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyView } from '@/components/ui/EmptyView';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StartTestButton } from '@/features/home/StartTestButton';
import { useResultList } from '@/features/results/queries';
import type { ResultList } from '@/repositories/results';
import { HistoryRow } from './HistoryRow';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation('history');
  const query = useResultList();
  const count = query.data?.results.length;
  return (
    <Screen
      title={t('title')}
      subtitle={count ? t('count', { count }) : undefined}
      scroll={!count}
      footer={count === 0 && <StartTestButton />}
    >
      <QueryView query={query} loading={<Skeleton count={5} />} failureTitle={t('loadFailed')}>
        {(list) => <Results list={list} />}
      </QueryView>
    </Screen>
  );
}

function Results({ list }: { list: ResultList }): ReactElement {
  const { t } = useTranslation('history');
  const unread = <UnreadNotices list={list} />;
  if (list.results.length === 0) {
    return (
      <>
        {unread}
        <EmptyView icon={Clock} title={t('empty.title')} message={t('empty.message')} />
      </>
    );
  }
  return (
    <List
      data={list.results}
      keyExtractor={(result) => result.id}
      renderItem={({ item }) => <HistoryRow result={item} />}
      ListHeaderComponent={unread}
    />
  );
}

/** Accounts for the records that the list leaves out. */
function UnreadNotices({ list }: { list: ResultList }): ReactElement | null {
  const { t } = useTranslation('history');
  const { damagedCount, newerCount } = list;
  if (damagedCount + newerCount === 0) return null;
  return (
    <View className="gap-gap pb-gap">
      {damagedCount > 0 && (
        <Notice tone="caution" message={t('damaged', { count: damagedCount })} />
      )}
      {newerCount > 0 && <Notice message={t('newer', { count: newerCount })} />}
    </View>
  );
}
