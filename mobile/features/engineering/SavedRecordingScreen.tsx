import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { useStoredDrive } from '@/features/drive/queries';
import { SessionExport } from '@/features/sessions/SessionExport';
import { SessionFiguresCard } from '@/features/sessions/SessionFiguresCard';
import { StoredSessionScreen } from '@/features/sessions/StoredSessionScreen';
import { SignalHistory } from './SignalHistory';

export function SavedRecordingScreen(): ReactElement {
  const { t } = useTranslation('engineering');
  const query = useStoredDrive(useLocalSearchParams<{ id: string }>().id);
  return (
    <StoredSessionScreen title={t('saved.title')} missingTitle={t('saved.missing')} query={query}>
      {(stored) => (
        <>
          <Card className="gap-3">
            <SignalHistory samples={stored.samples} />
          </Card>
          <SessionFiguresCard records={stored} />
          <SessionExport records={stored} />
        </>
      )}
    </StoredSessionScreen>
  );
}
