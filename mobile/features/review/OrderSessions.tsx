import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import type { SessionsQuery } from './queries';
import { OlderSessions, UploadedSessionCard } from './UploadedSessionCard';

/** A work order is used offline too, so a failure here is a small note and not the whole screen. */
export function OrderSessions({ query }: { query: SessionsQuery }): ReactElement {
  const { t } = useTranslation('review');
  const { data: sessions, error } = query;
  return (
    <>
      <SectionTitle>{t('ofOrder')}</SectionTitle>
      {query.isPending && <Skeleton />}
      {error && <Notice title={t('ofOrderFailed')} message={t('ofOrderFailedHelp')} />}
      {!error && sessions?.length === 0 && <Notice message={t('noneOfOrder')} />}
      {sessions?.map((uploaded) => (
        <UploadedSessionCard key={uploaded.session.id} uploaded={uploaded} />
      ))}
      <OlderSessions query={query} />
    </>
  );
}
