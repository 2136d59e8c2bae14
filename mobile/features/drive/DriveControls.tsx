import type { Session } from '@gaugelark/core/records/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { pauseDrive, resumeDrive, stopDrive, type DriveRefusal } from '@/repositories/drives';

export type DriveAction = () => Promise<DriveRefusal | null | void>;

interface DriveControlsProps {
  state: Session['state'];
  act: (action: DriveAction) => void;
}

export function DriveControls({ state, act }: DriveControlsProps): ReactElement {
  const { t } = useTranslation('drive');
  const running = state === 'running';
  const ending = state === 'stopped';
  return (
    <View className="flex-row gap-2">
      <Button
        pill
        grow
        variant="outline"
        label={t(running ? 'pause' : 'resume')}
        disabled={ending}
        onPress={() => act(running ? pauseDrive : resumeDrive)}
      />
      <ConfirmButton
        pill
        grow
        label={t('stop')}
        busy={ending}
        question={t('stopDialog.title')}
        message={t('stopDialog.message')}
        onConfirm={() => act(stopDrive)}
      />
    </View>
  );
}
