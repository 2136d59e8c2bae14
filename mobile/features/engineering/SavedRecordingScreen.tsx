import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useStoredDrive, type StoredDrive } from '@/features/drive/queries';
import { SessionExport } from '@/features/sessions/SessionExport';
import { SessionFiguresCard } from '@/features/sessions/SessionFiguresCard';
import { UploadNotice } from '@/features/sessions/UploadNotice';
import { UploadAction } from '@/features/sync/UploadAction';
import { useFormat } from '@/features/units/useFormat';
import { SignalHistory } from './SignalHistory';

export function SavedRecordingScreen(): ReactElement {
  const { t } = useTranslation('engineering');
  const { time } = useFormat();
  const query = useStoredDrive(useLocalSearchParams<{ id: string }>().id);
  const startedAt = query.data?.session.startedAt;
  const missing = (
    <EmptyView icon={SearchX} title={t('saved.missing')} message={t('saved.missingHelp')} />
  );
  return (
    <Screen
      title={t('saved.title')}
      subtitle={startedAt && time(startedAt)}
      footer={query.data?.unsentCount ? <UploadAction overview={query.data} /> : null}
    >
      <QueryView query={query}>
        {(stored) => (stored ? <SavedRecording stored={stored} /> : missing)}
      </QueryView>
    </Screen>
  );
}

function SavedRecording({ stored }: { stored: StoredDrive }): ReactElement {
  const { t } = useTranslation('drive');
  const count = stored.lostCount;
  return (
    <>
      <UploadNotice overview={stored} />
      {count > 0 && <Notice tone="caution" message={t('summary.lost', { count })} />}
      <Card className="gap-3">
        <SignalHistory samples={stored.samples} />
      </Card>
      <SessionFiguresCard records={stored} />
      <SessionExport records={stored} />
    </>
  );
}
