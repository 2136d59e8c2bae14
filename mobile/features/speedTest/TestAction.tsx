import { router } from 'expo-router';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { SpeedTest } from './useSpeedTest';

interface TestActionProps {
  test: SpeedTest;
  offline: boolean;
  needsServer: boolean;
}

export function openSettings(): void {
  router.navigate('/settings');
}

/** The screen's one main action. It stays the same element, so a keyboard's focus stays on it. */
export function TestAction({ test, offline, needsServer }: TestActionProps): ReactElement {
  const { t } = useTranslation(['common', 'speedTest']);
  const { state } = test;
  if (state.status === 'running') {
    return <Button pill variant="outline" label={t('cancel')} onPress={test.cancel} />;
  }
  if ('result' in state) {
    return (
      <Button
        pill
        label={t(state.status === 'unsaved' ? 'speedTest:unsaved.action' : 'speedTest:saving')}
        busy={state.status !== 'unsaved' || test.saving}
        onPress={() => test.save(state.result)}
      />
    );
  }
  if (needsServer)
    return <Button pill label={t('speedTest:openSettings')} onPress={openSettings} />;
  const failed = state.status === 'failed';
  return (
    <Button
      pill
      icon={failed ? RotateCw : GaugeIcon}
      label={t(failed ? 'retry' : 'startTest')}
      disabled={offline}
      onPress={test.start}
    />
  );
}
