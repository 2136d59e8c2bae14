import {
  LOW_BATTERY_PCT,
  MAX_BATTERY_TEMP_C,
  type DriveStatus,
} from '@gaugelark/core/drive/driveRig';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldNote } from '@/components/ui/FieldNote';
import { Notice } from '@/components/ui/Notice';
import { allowBackgroundRecording } from '@/repositories/drives';
import { useDrive } from '@/stores/drive';

/** What keeps the drive from recording. */
export function DriveAlarms({ status }: { status: DriveStatus }): ReactElement {
  const { t } = useTranslation('drive');
  const { storeFailure, pausedBy } = status;
  return (
    <>
      {storeFailure && (
        <Notice
          tone="danger"
          title={t('notices.storeFailed')}
          message={t('notices.storeFailedHelp', { reason: storeFailure.message })}
        />
      )}
      {pausedBy === 'heat' && (
        <Notice tone="danger" message={t('notices.heat', { limit: MAX_BATTERY_TEMP_C })} />
      )}
      {pausedBy === 'recovered' && <Notice tone="caution" message={t('notices.recovered')} />}
    </>
  );
}

/** What is good to know while it records. These come and go, so they sit below the map. */
export function DriveHints({ status }: { status: DriveStatus }): ReactElement {
  const { t } = useTranslation('drive');
  const screenOnly = useDrive((drive) => drive.screenOnly);
  const allow = useMutation({ mutationFn: allowBackgroundRecording });
  const latest = status.session.state === 'running' ? status.lastSample : null;
  const ask = { label: t('notices.allowBackground'), onPress: allow.mutate, busy: allow.isPending };
  return (
    <>
      {latest?.rat === 'NONE' && <Notice tone="caution" message={t('notices.offline')} />}
      {latest?.lat === null && <Notice tone="caution" message={t('notices.noFix')} />}
      {status.lowBattery && (
        <Notice message={t('notices.lowBattery', { limit: LOW_BATTERY_PCT })} />
      )}
      {screenOnly && (
        <Notice
          message={t(`screenOnly.${screenOnly}`)}
          action={screenOnly === 'permission' ? ask : undefined}
        />
      )}
      {allow.error && <FieldNote error={allow.error.message} />}
    </>
  );
}
