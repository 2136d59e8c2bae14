import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/ui/EmptyView';
import { List } from '@/components/ui/List';
import { ReloadButton } from '@/components/ui/ReloadButton';
import { Screen } from '@/components/ui/Screen';
import { useMembership } from '@/features/signIn/membership';
import { ServerView } from '@/features/signIn/ServerView';
import { useUploadedSessions } from './queries';
import { OlderSessions, UploadedSessionCard } from './UploadedSessionCard';

export function ReviewListScreen(): ReactElement {
  const { t } = useTranslation('review');
  const { orgName } = useMembership();
  const query = useUploadedSessions();
  return (
    <Screen
      title={t('title')}
      subtitle={orgName}
      scroll={false}
      actions={<ReloadButton query={query} />}
    >
      <ServerView query={query}>
        {(sessions) =>
          sessions.length === 0 ? (
            <EmptyView icon={Route} title={t('none')} message={t('noneHelp')} />
          ) : (
            <List
              data={sessions}
              keyExtractor={({ session }) => session.id}
              renderItem={({ item }) => <UploadedSessionCard uploaded={item} />}
              ListFooterComponent={<OlderSessions query={query} />}
            />
          )
        }
      </ServerView>
    </Screen>
  );
}
