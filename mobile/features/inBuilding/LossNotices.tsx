import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

interface LossNoticesProps {
  planUri: string | null;
  lostCount: number;
}

/** What of a session the device no longer has. */
export function LossNotices({ planUri, lostCount: count }: LossNoticesProps): ReactElement {
  const { t } = useTranslation(['inBuilding', 'drive']);
  return (
    <>
      {planUri === null && <Notice tone="caution" message={t('planMissing')} />}
      {count > 0 && <Notice tone="caution" message={t('drive:summary.lost', { count })} />}
    </>
  );
}
