import { hasEnded } from '@gaugelark/core/sessions/sessionRecords';
import type { SessionOverview } from '@gaugelark/core/storage/sessionStore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/ui/StatusPill';
import { EarlierSessions } from '@/features/sessions/EarlierSessions';
import { SessionRow } from '@/features/sessions/SessionRow';
import { useBuildingOrder } from './queries';

interface EarlierWalksProps {
  walks: SessionOverview[];
  /** Sessions of any kind that could not be read. */
  unreadCount: number;
}

export function EarlierWalks({ walks, unreadCount }: EarlierWalksProps): ReactElement {
  const { t } = useTranslation('inBuilding');
  return (
    <EarlierSessions
      title={t('earlier.title')}
      sessions={walks}
      unreadCount={unreadCount}
      Row={WalkRow}
    />
  );
}

function WalkRow({ session, sampleCount }: SessionOverview): ReactElement {
  const { t } = useTranslation('inBuilding');
  const order = useBuildingOrder(session.workOrderId).data;
  const ended = hasEnded(session);
  const path = ended ? `/${session.id}` : `?workOrderId=${session.workOrderId ?? ''}`;
  return (
    <SessionRow
      testID="walk-row"
      session={session}
      facts={[t('points', { count: sampleCount }), order?.title].filter(Boolean).join(' · ')}
      href={`/in-building${path}`}
      pill={ended ? undefined : <StatusPill tone="caution" label={t('earlier.open')} />}
    />
  );
}
