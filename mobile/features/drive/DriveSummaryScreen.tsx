import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionExport } from '@/features/sessions/SessionExport';
import { SessionView } from '@/features/sessions/SessionView';
import { StoredSessionScreen } from '@/features/sessions/StoredSessionScreen';
import { useStoredDrive } from './queries';

export function DriveSummaryScreen(): ReactElement {
  const { t } = useTranslation('drive');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStoredDrive(id);
  return (
    <StoredSessionScreen
      title={t('summary.title')}
      missingTitle={t('summary.missing')}
      query={query}
    >
      {(drive) => (
        <SessionView records={drive} results={drive.results}>
          <SessionExport records={drive} />
        </SessionView>
      )}
    </StoredSessionScreen>
  );
}
