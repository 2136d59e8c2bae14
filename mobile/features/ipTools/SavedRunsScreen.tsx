import type { RunSummary } from '@gaugelark/core/ipTools/runKind';
import { router } from 'expo-router';
import Terminal from 'lucide-react-native/icons/terminal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/features/units/useFormat';
import { useRunList } from './queries';
import { RunHeading } from './RunHeading';

export function SavedRunsScreen(): ReactElement {
  const { t } = useTranslation('ipTools');
  const query = useRunList();
  return (
    <Screen title={t('saved.title')} subtitle={t('title')} scroll={!query.data?.runs.length}>
      <QueryView query={query}>
        {({ runs, unreadCount }) => (
          <>
            {unreadCount > 0 && (
              <Notice tone="caution" message={t('saved.unread', { count: unreadCount })} />
            )}
            {runs.length === 0 ? (
              <EmptyView
                icon={Terminal}
                title={t('saved.emptyTitle')}
                message={t('saved.emptyMessage')}
              />
            ) : (
              <List
                data={runs}
                keyExtractor={(run) => run.id}
                renderItem={({ item }) => <RunRow run={item} />}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function RunRow({ run }: { run: RunSummary }): ReactElement {
  const { t } = useTranslation('ipTools');
  const time = useFormat().time(run.startedAt);
  const words = { tool: t(`tools.${run.tool}`), status: t(`status.${run.status}`) };
  return (
    <Card
      testID="ip-saved-run"
      className="gap-1"
      label={t('saved.row', { ...words, target: run.target, time })}
      onPress={() => router.navigate(`/ip-tools/${run.id}`)}
    >
      <RunHeading run={run} />
      <Text variant="caption" color="inkSoft">
        {time}
      </Text>
    </Card>
  );
}
