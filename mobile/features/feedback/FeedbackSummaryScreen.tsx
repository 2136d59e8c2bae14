import { useQuery } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { queryKeys } from '@/features/queryKeys';
import { ExpiredNotice } from '@/features/signIn/CallNotice';
import { useMembership } from '@/features/signIn/membership';
import { fetchFeedbackSummary } from '@/repositories/feedbackSummary';
import { SummaryView } from './SummaryView';

export function FeedbackSummaryScreen(): ReactElement {
  const { t } = useTranslation('feedback');
  const { owner, orgName, expired } = useMembership();
  const query = useQuery({
    queryKey: queryKeys.feedbackSummary(owner, expired),
    queryFn: ({ signal }) => fetchFeedbackSummary(owner, signal),
  });
  const refresh = (): void => void query.refetch();
  return (
    <Screen
      title={t('title')}
      subtitle={orgName}
      actions={
        <IconButton
          icon={RefreshCw}
          label={t('refresh')}
          disabled={query.isFetching}
          onPress={refresh}
        />
      }
    >
      {expired ? (
        <ExpiredNotice />
      ) : (
        <QueryView query={query}>
          {(summary) =>
            summary.total > 0 ? (
              <SummaryView summary={summary} />
            ) : (
              <EmptyView icon={Flag} title={t('empty.title')} message={t('empty.message')} />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
