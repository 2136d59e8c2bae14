import type { SessionOverview } from '@gaugelark/core/storage/sessionStore';
import Car from 'lucide-react-native/icons/car';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/ui/EmptyView';
import { QueryView } from '@/components/ui/QueryView';
import { EarlierSessions } from '@/features/sessions/EarlierSessions';
import { SessionRow } from '@/features/sessions/SessionRow';
import { DestinationNote } from '@/features/signIn/DestinationNote';
import { useFormat } from '@/features/units/useFormat';
import { useSessionList } from './queries';

export function EarlierDrives(): ReactElement {
  const { t } = useTranslation('drive');
  return (
    <>
      <EmptyView icon={Car} title={t('intro.title')} message={t('intro.message')} />
      <DestinationNote />
      <QueryView query={useSessionList()}>
        {({ sessions, damagedCount, newerCount }) => (
          <EarlierSessions
            title={t('earlier')}
            sessions={sessions.filter(({ session }) => session.kind === 'drive')}
            unreadCount={damagedCount + newerCount}
            Row={DriveRow}
          />
        )}
      </QueryView>
    </>
  );
}

function DriveRow({ session, sampleCount: count }: SessionOverview): ReactElement {
  const { t } = useTranslation('drive');
  const distance = useFormat().distance(session.distanceM).text;
  return (
    <SessionRow
      testID="drive-row"
      session={session}
      facts={t('row', { distance, count })}
      href={`/drive/${session.id}`}
    />
  );
}
