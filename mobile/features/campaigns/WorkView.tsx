import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureView } from '@/components/ui/FailureView';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { CallNotice, ExpiredNotice } from '@/features/signIn/CallNotice';
import { useMembership } from '@/features/signIn/membership';
import { useFormat } from '@/features/units/useFormat';
import { failedAs } from '@/repositories/callFailure';
import { dismissMoveReports, type StatusMoves } from '@/repositories/statusMoves';
import type { WorkQuery } from './useWork';
import { useWorkChange } from './useWorkChange';

export function RefreshButton({ work }: { work: WorkQuery }): ReactElement {
  const { t } = useTranslation('campaigns');
  const [busy, setBusy] = useState(false);
  const refresh = (): void => {
    setBusy(true);
    void work.refresh().finally(() => setBusy(false));
  };
  return <IconButton icon={RefreshCw} label={t('refresh')} disabled={busy} onPress={refresh} />;
}

/** What a screen shows before this device holds a copy of the lists. */
export function NoWorkYet({ work }: { work: WorkQuery }): ReactElement {
  const { expired } = useMembership();
  if (expired) return <ExpiredNotice />;
  if (!work.error) return <Skeleton />;
  return <FailureView message={work.error.message} onRetry={() => void work.refresh()} />;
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
