import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallNotice, ExpiredNotice } from '@/components/ui/CallNotice';
import { FailureView } from '@/components/ui/FailureView';
import { MissingItem } from '@/components/ui/MissingItem';
import { Notice } from '@/components/ui/Notice';
import { ReloadButton } from '@/components/ui/ReloadButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMembership } from '@/features/signIn/membership';
import { useFormat } from '@/features/units/useFormat';
import { failedAs } from '@/repositories/callFailure';
import { dismissMoveReports, type StatusMoves } from '@/repositories/statusMoves';
import type { WorkQuery } from './useWork';
import { useWorkChange } from './useWorkChange';

export function RefreshButton({ work }: { work: WorkQuery }): ReactElement {
  const [busy, setBusy] = useState(false);
  const refetch = (): void => {
    setBusy(true);
    void work.refresh().finally(() => setBusy(false));
  };
  return <ReloadButton query={{ isFetching: busy, refetch }} />;
}

/** What a screen shows before this device holds a copy of the lists. */
export function NoWorkYet({ work }: { work: WorkQuery }): ReactElement {
  const { expired } = useMembership();
  if (expired) return <ExpiredNotice />;
  if (!work.error) return <Skeleton />;
  return <FailureView message={work.error.message} onRetry={() => void work.refresh()} />;
}

/** Stands in for a campaign or order that the lists lack. The server has its say first. */
export function MissingWork({ work, title }: { work: WorkQuery; title: string }): ReactElement {
  const { t } = useTranslation('campaigns');
  if (!work.data) return <NoWorkYet work={work} />;
  if (work.checking) return <Skeleton />;
  const way = { label: t('missing.action'), href: '/campaigns' } as const;
  return (
    <>
      <WorkNotices work={work} />
      <MissingItem title={title} message={t('missing.message')} way={way} />
    </>
  );
}

/** Says when the lists are an old copy, and reports moves that the server refused later. */
export function WorkNotices({ work: { data, error } }: { work: WorkQuery }): ReactNode {
  const { t } = useTranslation('campaigns');
  const { expired } = useMembership();
  const format = useFormat();
  if (!data) return null;
  const copy = t('lastCopy', { time: format.time(data.fetchedAt) });
  const offline = failedAs(error, 'offline');
  return (
    <>
      {expired && <ExpiredNotice />}
      {error && !failedAs(error, 'signedOut') && (
        <Notice
          tone="caution"
          title={t(offline ? 'offline' : 'notRefreshed')}
          message={offline ? copy : `${error.message} ${copy}`}
          testID="last-copy"
        />
      )}
      <MoveReports moves={data.moves} />
    </>
  );
}

function MoveReports({ moves }: { moves: StatusMoves }): ReactNode {
  const { t } = useTranslation('workOrders');
  const dismissal = useWorkChange<void, void>(dismissMoveReports);
  const reports = moves.refused.map<string>(({ title, status, refusal }) =>
    t('refused.move', { title, status: t(`statuses.${status}`), reason: String(refusal) }),
  );
  if (moves.damaged) reports.push(t('refused.damaged'));
  if (reports.length === 0) return null;
  return (
    <>
      <Notice
        tone="danger"
        title={t('refused.title')}
        message={[...reports, t('refused.kept')].join('\n')}
        action={{ label: t('refused.dismiss'), onPress: () => dismissal.mutate() }}
        testID="refused-moves"
      />
      <CallNotice error={dismissal.error} />
    </>
  );
}
