import type { StoredSession } from '@gaugelark/core/storage/sessionStore';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SessionExport } from '@/features/sessions/SessionExport';
import { SessionView } from '@/features/sessions/SessionView';
import { StoredSessionScreen } from '@/features/sessions/StoredSessionScreen';
import { usePlanUri, useStoredWalk } from './queries';

function Summary({ walk }: { walk: StoredSession }): ReactElement {
  const { t } = useTranslation('inBuilding');
  return (
    <QueryView query={usePlanUri(walk.session.id)}>
      {(planUri) => (
        <>
          {planUri === null && <Notice tone="caution" message={t('planMissing')} />}
          <SessionView records={walk} planUri={planUri}>
            <SessionExport records={walk} />
          </SessionView>
        </>
      )}
    </QueryView>
  );
}

export function WalkSummaryScreen(): ReactElement {
  const { t } = useTranslation('inBuilding');
  const query = useStoredWalk(useLocalSearchParams<{ id: string }>().id);
  return (
    <StoredSessionScreen
      title={t('summary.title')}
      missingTitle={t('summary.missing')}
      query={query}
    >
      {(walk) => <Summary walk={walk} />}
    </StoredSessionScreen>
  );
}
