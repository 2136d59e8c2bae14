import type { StoredSession } from '@gaugelark/core/storage/sessionStore';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/ui/EmptyView';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SessionExport } from '@/features/sessions/SessionExport';
import { SessionView } from '@/features/sessions/SessionView';
import { UploadNotice } from '@/features/sessions/UploadNotice';
import { UploadAction } from '@/features/sync/UploadAction';
import { useFormat } from '@/features/units/useFormat';
import { LossNotices } from './LossNotices';
import { usePlanUri, useStoredWalk } from './queries';

function Summary({ walk }: { walk: StoredSession }): ReactElement {
  return (
    <QueryView query={usePlanUri(walk.session.id)}>
      {(planUri) => (
        <>
          <UploadNotice overview={walk} />
          <LossNotices planUri={planUri} lostCount={walk.lostCount} />
          <SessionView records={walk} planUri={planUri}>
            <SessionExport records={walk} />
          </SessionView>
        </>
      )}
    </QueryView>
  );
}

export function WalkSummaryScreen(): ReactElement {
  const { t } = useTranslation(['inBuilding', 'drive']);
  const format = useFormat();
  const query = useStoredWalk(useLocalSearchParams<{ id: string }>().id);
  const stored = query.data;
  const missing = (
    <EmptyView
      icon={SearchX}
      title={t('summary.missing')}
      message={t('drive:summary.missingHelp')}
    />
  );
  return (
    <Screen
      title={t('summary.title')}
      subtitle={stored ? format.time(stored.session.startedAt) : undefined}
      footer={stored && <UploadAction overview={stored} />}
    >
      <QueryView query={query}>{(walk) => (walk ? <Summary walk={walk} /> : missing)}</QueryView>
    </Screen>
  );
}
