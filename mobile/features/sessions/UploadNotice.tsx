import type { SessionOverview } from '@gaugelark/core/storage/sessionStore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

/** Says where a stored session's records are kept. */
export function UploadNotice({ overview }: { overview: SessionOverview }): ReactElement {
  const { t } = useTranslation('drive');
  return <Notice message={t(overview.owner === null ? 'summary.personal' : 'summary.kept')} />;
}
