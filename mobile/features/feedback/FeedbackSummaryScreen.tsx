import { useQuery } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/ui/EmptyView';
import { ReloadButton } from '@/components/ui/ReloadButton';
import { Screen } from '@/components/ui/Screen';
import { queryKeys } from '@/features/queryKeys';
import { useMembership } from '@/features/signIn/membership';
import { ServerView } from '@/features/signIn/ServerView';
import { fetchFeedbackSummary } from '@/repositories/feedbackSummary';
import { SummaryView } from './SummaryView';

export function FeedbackSummaryScreen(): ReactElement {
  const { t } = useTranslation('feedback');
  const { owner, orgName, expired } = useMembership();
  const query = useQuery({
    queryKey: queryKeys.feedbackSummary(owner, expired),
    queryFn: ({ signal }) => fetchFeedbackSummary(owner, signal),
  });
  return (
    <Screen title={t('title')} subtitle={orgName} actions={<ReloadButton query={query} />}>
      <ServerView query={query}>
        {(summary) =>
          summary.total > 0 ? (
            <SummaryView summary={summary} />
          ) : (
            <EmptyView icon={Flag} title={t('empty.title')} message={t('empty.message')} />
          )
        }
      </ServerView>
    </Screen>
  );
}
