import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { FailureView } from '@/components/ui/FailureView';
import { FieldNote } from '@/components/ui/FieldNote';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import { DestinationNote } from '@/features/signIn/DestinationNote';
import { openSettings } from '@/features/speedTest/TestAction';
import { refreshPreferences, usePreferencesState } from '@/stores/preferences';
import { EarlierRecordings } from './EarlierRecordings';
import { LiveSignal } from './LiveSignal';
import { NetworkTypeSection } from './NetworkTypeSection';
import { RecordingAction } from './RecordingAction';
import { TestSettingsSection } from './TestSettingsSection';
import { useSignalRecording } from './useSignalRecording';

export function EngineeringScreen(): ReactElement {
  const { t } = useTranslation(['engineering', 'speedTest']);
  const { preferences, status, error } = usePreferencesState();
  if (preferences.engineeringMode) return <EngineeringTools />;
  return (
    <Screen title={t('title')}>
      {status === 'loading' && <Skeleton />}
      {error && <FailureView message={error.message} onRetry={refreshPreferences} />}
      {status !== 'loading' && !error && (
        <EmptyView icon={Wrench} title={t('off.title')} message={t('off.message')}>
          <Button label={t('speedTest:openSettings')} onPress={openSettings} />
        </EmptyView>
      )}
    </Screen>
  );
}

function EngineeringTools(): ReactElement {
  const { t } = useTranslation('engineering');
  const controls = useSignalRecording();
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      footer={<RecordingAction controls={controls} />}
    >
      <SectionTitle>{t('chart.title')}</SectionTitle>
      <LiveSignal recording={controls.status} />
      <FieldNote hint={t('recording.endsOnLeaving')} />
      <DestinationNote />
      <TestSettingsSection />
      <NetworkTypeSection />
      <EarlierRecordings />
    </Screen>
  );
}
