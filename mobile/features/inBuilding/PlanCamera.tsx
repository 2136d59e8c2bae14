import type { ChosenImage } from '@gaugelark/core/inBuilding/planImage';
import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

interface PlanCameraProps {
  busy: boolean;
  /** Gets the function that takes the picture. The camera must stay mounted until it settles. */
  onShoot: (shoot: () => Promise<ChosenImage | null>) => void;
  onCancel: () => void;
}

export function PlanCamera({ busy, onShoot, onCancel }: PlanCameraProps): ReactElement {
  const { t } = useTranslation(['inBuilding', 'common']);
  const camera = useRef<CameraView>(null);
  const focused = useIsFocused();
  const [ready, setReady] = useState(false);
  const [failed, setFailed] = useState(false);
  async function shoot(): Promise<ChosenImage | null> {
    const photo = await camera.current?.takePictureAsync();
    return photo ? { uri: photo.uri, bytes: null } : null;
  }
  return (
    <>
      {failed ? (
        <Notice tone="danger" message={t('camera.failed')} />
      ) : (
        <View
          accessible
          role="img"
          aria-label={t('camera.view')}
          className="aspect-[3/4] max-h-96 w-full self-center overflow-hidden rounded-card bg-ink"
        >
          {focused && (
            <CameraView
              ref={camera}
              style={StyleSheet.absoluteFill}
              onCameraReady={() => setReady(true)}
              onMountError={() => setFailed(true)}
            />
          )}
        </View>
      )}
      <Button
        pill
        icon={Camera}
        label={t('camera.shoot')}
        disabled={!ready || failed}
        busy={busy}
        onPress={() => onShoot(shoot)}
      />
      <Button variant="quiet" label={t('common:cancel')} disabled={busy} onPress={onCancel} />
    </>
  );
}
