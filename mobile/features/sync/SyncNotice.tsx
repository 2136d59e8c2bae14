import type { Refusal } from '@gaugelark/core/sync/kinds';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallNotice } from '@/components/ui/CallNotice';
import { Notice } from '@/components/ui/Notice';
import { sendNow } from '@/repositories/sync';
import { dismissRefusals } from '@/repositories/syncOutbox';
import { useSyncStatus } from '@/stores/syncStatus';
import { useUploadState } from './queries';
import { useWaitReason } from './useWaitReason';

const REASONS_SHOWN = 3;

/** How many of the member's records wait for their server, and which ones it would not take. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { data, error, refetch } = useUploadState();
  if (error) {
    const retry = { label: t('common:retry'), onPress: () => void refetch() };
    return <Notice tone="caution" title={t('unknown')} message={error.message} action={retry} />;
  }
  if (!data) return null;
  const refusals = data.refusals.filter(({ dismissed }) => !dismissed);
  return (
    <>
      {data.waitingCount > 0 && <Waiting count={data.waitingCount} />}
      {refusals.length > 0 && <Refused refusals={refusals} />}
    </>
  );
}

function Waiting({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('sync');
  const busy = useSyncStatus(({ sending }) => sending);
  return (
    <Notice
      title={t('waiting', { count })}
      message={useWaitReason()}
      action={{ label: t('sendNow'), onPress: sendNow, busy }}
      testID="sync-waiting"
    />
  );
}

function Refused({ refusals }: { refusals: Refusal[] }): ReactElement {
  const { t } = useTranslation('sync');
  const dismissal = useMutation({ mutationFn: dismissRefusals });
  // A session counts once, however many of its parts were refused.
  const count = new Set(refusals.map(({ id, sessionId }) => sessionId ?? id)).size;
  const reasons = new Set(refusals.map(({ message }) => message ?? t('refused.planMissing')));
  return (
    <>
      <Notice
        tone="danger"
        title={t('refused.title', { count })}
        message={[...[...reasons].slice(0, REASONS_SHOWN), t('refused.kept')].join('\n')}
        action={{ label: t('refused.dismiss'), onPress: () => dismissal.mutate() }}
        testID="sync-refused"
      />
      <CallNotice error={dismissal.error} />
    </>
  );
}
