import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/ui/EmptyView';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SessionExport } from '@/features/sessions/SessionExport';
import { SessionView } from '@/features/sessions/SessionView';
import { UploadNotice } from '@/features/sessions/UploadNotice';
import { UploadAction } from '@/features/sync/UploadAction';
import { useFormat } from '@/features/units/useFormat';
import { useStoredDrive } from './queries';

export function DriveSummaryScreen(): ReactElement {
  const { t } = useTranslation('drive');
  const { id } = useLocalSearchParams<{ id: string }>();
  const format = useFormat();
  const query = useStoredDrive(id);
  return (
    <Screen
      title={t('summary.title')}
      subtitle={query.data ? format.time(query.data.session.startedAt) : undefined}
      footer={query.data?.unsentCount ? <UploadAction overview={query.data} /> : null}
    >
      <QueryView query={query}>
        {(drive) =>
          drive ? (
            <>
              <UploadNotice overview={drive} />
              {drive.lostCount > 0 && (
                <Notice tone="caution" message={t('summary.lost', { count: drive.lostCount })} />
              )}
              <SessionView records={drive} results={drive.results}>
                <SessionExport records={drive} />
              </SessionView>
            </>
          ) : (
            <EmptyView
              icon={SearchX}
              title={t('summary.missing')}
              message={t('summary.missingHelp')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
