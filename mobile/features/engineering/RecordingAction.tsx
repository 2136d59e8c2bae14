import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StatusPill } from '@/components/ui/StatusPill';
import type { RecordingControls } from './useSignalRecording';

/** The main action, under the state of the recording, which so stays in view. */
export function RecordingAction({ controls }: { controls: RecordingControls }): ReactElement {
  const { t } = useTranslation('engineering');
  const { status, startFailure } = controls;
  const phase = status?.phase ?? 'finished';
  return (
    <>
      {controls.refused && <Notice tone="caution" message={t('recording.elsewhere')} />}
      {startFailure && (
        <Notice tone="danger" title={t('recording.startFailed')} message={startFailure.message} />
      )}
      {status?.storeFailure && (
        <Notice
          tone="danger"
          title={t('recording.storeFailed')}
          message={t('recording.storeAdvice', { reason: status.storeFailure.message })}
        />
      )}
      {status && (
        <View className="items-center">
          <StatusPill
            tone={phase === 'finished' ? 'good' : 'brand'}
            label={t(`recording.status.${phase}`, { count: status.sampleCount })}
            testID="recording-status"
          />
        </View>
      )}
      <Button
        pill
        variant={phase === 'running' ? 'outline' : 'primary'}
        label={t(`recording.action.${phase}`)}
        busy={controls.starting}
        onPress={phase === 'finished' ? controls.start : controls.stop}
      />
    </>
  );
}
