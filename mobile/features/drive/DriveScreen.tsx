import { useMutation } from '@tanstack/react-query';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useStartOnArrival } from '@/features/speedTest/useStartOnArrival';
import { startDrive } from '@/repositories/drives';
import { useDrive } from '@/stores/drive';
import { DriveControls, type DriveAction } from './DriveControls';
import { EarlierDrives } from './EarlierDrives';
import { LiveDrive } from './LiveDrive';
import { useRecovery } from './queries';
import { RefusalNotice } from './RefusalNotice';

/** Opens the summary of a drive that ends while this screen is in front. */
function useSummaryOnFinish(): void {
  useFocusEffect(
    useCallback(
      () =>
        useDrive.subscribe(({ status, finishedId }, before) => {
          if (!status && finishedId && finishedId === before.status?.session.id) {
            router.push(`/drive/${finishedId}`);
          }
        }),
      [],
    ),
  );
}

export function DriveScreen(): ReactElement {
  const { t } = useTranslation('drive');
  const { workOrderId } = useLocalSearchParams<{ workOrderId?: string }>();
  const state = useDrive(({ status }) => status?.session.state);
  const sequenceName = useDrive(({ status }) => status?.sequence.name);
  const openOrderId = useDrive(({ status }) => status?.session.workOrderId);
  const recovery = useRecovery();
  const action = useMutation({ mutationFn: (act: DriveAction) => act() });
  const start = (): void => action.mutate(() => startDrive(workOrderId || null));
  useStartOnArrival(start);
  useSummaryOnFinish();

  const forOtherOrder = state && workOrderId && workOrderId !== openOrderId;
  const answer = action.isIdle && !state ? recovery.data : action.data;
  const refusal = answer ?? (forOtherOrder ? 'otherOrder' : null);
  const failure = action.error ?? (action.isIdle ? recovery.error : null);
  return (
    <Screen
      title={t('title')}
      subtitle={sequenceName}
      footer={
        state ? (
          <DriveControls state={state} act={action.mutate} />
        ) : (
          <Button pill icon={Car} label={t('start')} busy={action.isPending} onPress={start} />
        )
      }
    >
      {refusal && <RefusalNotice refusal={refusal} />}
      {failure && <Notice tone="danger" title={t('failed')} message={failure.message} />}
      {state ? <LiveDrive /> : <EarlierDrives />}
    </Screen>
  );
}
