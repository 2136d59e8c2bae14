import { hasEnded } from '@gaugelark/core/sessions/sessionRecords';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { FactLine } from '@/components/ui/FactLine';
import { FieldNote } from '@/components/ui/FieldNote';
import { Notice } from '@/components/ui/Notice';
import { ReloadButton } from '@/components/ui/ReloadButton';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SessionExport } from '@/features/sessions/SessionExport';
import { SessionView } from '@/features/sessions/SessionView';
import { ServerView } from '@/features/signIn/ServerView';
import { useFormat } from '@/features/units/useFormat';
import type { ReviewedSession, SampleProgress } from '@/repositories/review';
import { useReviewedSession } from './queries';

export function SessionScreen(): ReactElement {
  const { t } = useTranslation('review');
  const { id } = useLocalSearchParams<{ id: string }>();
  const format = useFormat();
  const [progress, setProgress] = useState<SampleProgress>();
  const query = useReviewedSession(id, setProgress);
  const session = query.data?.session;
  const loading = (
    <>
      {progress && <FieldNote hint={t('session.loading', { ...progress })} />}
      <Skeleton />
    </>
  );
  return (
    <Screen
      title={session ? t(`kinds.${session.kind}`) : t('session.title')}
      subtitle={session && format.time(session.startedAt)}
      actions={<ReloadButton query={query} />}
    >
      <ServerView query={query} loading={loading}>
        {(reviewed) => <Reviewed reviewed={reviewed} />}
      </ServerView>
    </Screen>
  );
}

function Reviewed({ reviewed }: { reviewed: ReviewedSession }): ReactElement {
  const { t } = useTranslation('review');
  const { session, planUri, results, memberEmail, workOrderTitle } = reviewed;
  return (
    <>
      {!hasEnded(session) && (
        <Notice tone="caution" title={t('incomplete')} message={t('session.unfinished')} />
      )}
      {session.kind === 'inbuilding' && planUri === null && (
        <Notice tone="caution" message={t('session.noPlan')} />
      )}
      <Card>
        <FactLine label={t('session.member')} value={memberEmail} />
        <FactLine label={t('session.order')} value={workOrderTitle} missing={t('noOrder')} />
      </Card>
      <SessionView records={reviewed} planUri={planUri} results={results}>
        <SessionExport records={reviewed} />
      </SessionView>
    </>
  );
}
