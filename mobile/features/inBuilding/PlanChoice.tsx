import { PLAN_LIMITS, type ChosenImage } from '@gaugelark/core/inBuilding/planImage';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import Building from 'lucide-react-native/icons/building';
import CameraIcon from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Notice } from '@/components/ui/Notice';
import { queryKeys } from '@/features/queryKeys';
import { DestinationNote } from '@/features/signIn/DestinationNote';
import { startWalk } from '@/repositories/inBuilding';
import { pickImageFile, pickPhoto } from '@/services/imagePickers';
import { PlanCamera } from './PlanCamera';

type Source = () => Promise<ChosenImage | null>;

function CameraRefused(): ReactElement {
  const { t } = useTranslation(['inBuilding', 'drive']);
  const settings = { label: t('drive:openSettings'), onPress: () => void Linking.openSettings() };
  return (
    <Notice
      tone="caution"
      title={t('camera.refused.title')}
      message={t('camera.refused.message')}
      action={Platform.OS === 'web' ? undefined : settings}
    />
  );
}

/** The three ways to a floor plan. A usable one starts the session. */
export function PlanChoice({ workOrderId }: { workOrderId: string | null }): ReactElement {
  const { t } = useTranslation('inBuilding');
  const client = useQueryClient();
  const camera = useMutation({ mutationFn: () => Camera.requestCameraPermissionsAsync() });
  const start = useMutation({
    async mutationFn(source: Source) {
      const image = await source().finally(camera.reset);
      return image && startWalk(image, workOrderId);
    },
    onSuccess: () => client.invalidateQueries({ queryKey: queryKeys.sessionList }),
  });
  const openCamera = (): void => {
    start.reset();
    camera.mutate();
  };
  const busy = start.isPending;
  if (camera.data?.granted) {
    return <PlanCamera busy={busy} onShoot={start.mutate} onCancel={camera.reset} />;
  }
  const refusal = start.data;
  const failure = start.error ?? camera.error;
  const sources = [
    ['photos', Images, () => start.mutate(pickPhoto)],
    ['file', FolderOpen, () => start.mutate(pickImageFile)],
    ['camera', CameraIcon, openCamera],
  ] as const;
  return (
    <>
      {refusal && (
        <Notice
          tone="danger"
          title={t(`refusals.${refusal}.title`)}
          message={t(`refusals.${refusal}.message`, PLAN_LIMITS)}
        />
      )}
      {failure && <Notice tone="danger" title={t('choice.failed')} message={failure.message} />}
      {camera.data && <CameraRefused />}
      <EmptyView
        icon={Building}
        title={t('choice.title')}
        message={t('choice.message', PLAN_LIMITS)}
      />
      {busy && <Notice message={t('choice.preparing')} />}
      <View className="gap-2">
        {sources.map(([name, icon, onPress]) => (
          <Button
            key={name}
            variant={name === 'photos' ? 'primary' : 'outline'}
            icon={icon}
            label={t(`choice.${name}`)}
            disabled={busy}
            onPress={onPress}
          />
        ))}
      </View>
      <DestinationNote />
    </>
  );
}
