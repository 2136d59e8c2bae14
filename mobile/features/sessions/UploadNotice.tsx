import type { SessionOverview } from '@gaugelark/core/storage/sessionStore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useIdentity } from '@/stores/identity';

/** Says where a stored session's records go, and how many still wait. */
export function UploadNotice({ overview }: { overview: SessionOverview }): ReactElement | null {
  const { t } = useTranslation('drive');
  const organisation = useIdentity()?.orgName;
  const { owner, session, unsentCount: count } = overview;
  if (owner === null) return <Notice message={t('summary.personal')} />;
  if (organisation === undefined) return null;
  if (session.state === 'uploaded') {
    return <Notice tone="good" message={t('summary.uploaded', { organisation })} />;
  }
  return <Notice tone="brand" message={t('summary.waiting', { count, organisation })} />;
}
