import { hasEnded } from '@gaugelark/core/sessions/sessionRecords';
import type { SessionOverview } from '@gaugelark/core/storage/sessionStore';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { queryKeys } from '@/features/queryKeys';
import { EarlierSessions } from '@/features/sessions/EarlierSessions';
import { SessionRow } from '@/features/sessions/SessionRow';
import { listSignalRecordings } from '@/repositories/signalRecordings';

export function EarlierRecordings(): ReactElement {
  const { t } = useTranslation('engineering');
  const query = useQuery({ queryKey: queryKeys.signalRecordings, queryFn: listSignalRecordings });
  return (
    <QueryView query={query}>
      {({ sessions, damagedCount, newerCount }) => (
        <EarlierSessions
          title={t('earlier.title')}
          sessions={sessions.filter(({ session }) => hasEnded(session))}
          unreadCount={damagedCount + newerCount}
          Row={RecordingRow}
        />
      )}
    </QueryView>
  );
}

function RecordingRow({ session, sampleCount: count }: SessionOverview): ReactElement {
  const { t } = useTranslation('engineering');
  return (
    <SessionRow
      testID="recording-row"
      session={session}
      facts={t('earlier.samples', { count })}
      href={`/engineering/${session.id}`}
    />
  );
}
