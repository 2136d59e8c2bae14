import type { SessionOverview } from '@gaugelark/core/storage/sessionStore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useSessionRefusal } from '@/features/sync/queries';
import { useWaitReason } from '@/features/sync/useWaitReason';
import { useIdentity } from '@/stores/identity';

const TEST_ID = 'upload-notice';

/** Says where a stored session's records go, and how many still wait. */
export function UploadNotice({ overview }: { overview: SessionOverview }): ReactElement | null {
  const { t } = useTranslation('sync');
  const { owner, session, unsentCount: count } = overview;
  const organisation = useIdentity()?.orgName;
  const refusal = useSessionRefusal(session.id);
  const reason = useWaitReason();
  if (owner === null) return <Notice message={t('session.personal')} testID={TEST_ID} />;
  if (organisation === undefined) return null;
  if (refusal) {
    const title = t('session.refused', { organisation });
    const message = `${refusal.message ?? t('refused.planMissing')}\n${t('refused.kept')}`;
    return <Notice tone="danger" title={title} message={message} testID={TEST_ID} />;
  }
  if (session.state === 'uploaded') {
    return (
      <Notice tone="good" message={t('session.uploaded', { organisation })} testID={TEST_ID} />
    );
  }
  if (count === 0) return <Notice message={t('session.open', { organisation })} testID={TEST_ID} />;
  const title = t('session.waiting', { count, organisation });
  return <Notice title={title} message={reason} testID={TEST_ID} />;
}
