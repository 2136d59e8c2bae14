import type { Session } from '@gaugelark/core/records/session';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { pauseDrive, resumeDrive, stopDrive, type DriveRefusal } from '@/repositories/drives';

export type DriveAction = () => Promise<DriveRefusal | null | void>;

interface DriveControlsProps {
  state: Session['state'];
  act: (action: DriveAction) => void;
}

export function DriveControls({ state, act }: DriveControlsProps): ReactElement {
  const { t } = useTranslation('drive');
  const [asking, setAsking] = useState(false);
  const running = state === 'running';
  const ending = state === 'stopped';
  const stop = (): void => {
    setAsking(false);
    act(stopDrive);
  };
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
      <Button pill grow label={t('stop')} busy={ending} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title={t('stopDialog.title')}
        message={t('stopDialog.message')}
        confirmLabel={t('stop')}
        onConfirm={stop}
        onCancel={() => setAsking(false)}
      />
    </View>
  );
}
