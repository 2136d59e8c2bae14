import { isLoopbackUrl } from '@gaugelark/core/address/serverAddress';
import ServerIcon from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { EmptyView } from '@/components/ui/EmptyView';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TestSettingsNotice } from '@/features/engineering/TestSettingsNotice';
import { useNetworkStatus } from '@/features/network/useNetworkStatus';
import { describeNetwork } from '@/features/results/describeNetwork';
import { ResultFigures } from '@/features/results/ResultFigures';
import { ResultNotices, SameDeviceNotice } from '@/features/results/ResultNotices';
import { serverUrlOf } from '@/repositories/preferences';
import { usePreferencesState } from '@/stores/preferences';
import { LiveCards } from './LiveCards';
import { LiveGauge } from './LiveGauge';
import { PhasePills } from './PhasePills';
import { TestAction } from './TestAction';
import { TestFailureView } from './TestFailureView';
import { useAnnouncements } from './useAnnouncements';
import { useSpeedTest, type SpeedTest } from './useSpeedTest';
import { useStartOnArrival } from './useStartOnArrival';

export function SpeedTestScreen(): ReactElement {
  const { t } = useTranslation(['speedTest', 'common']);
  const test = useSpeedTest();
  useAnnouncements(test);
  useStartOnArrival(test.start);

  const network = useNetworkStatus();
  const { preferences, status } = usePreferencesState();
  const homeUrl = status === 'loading' ? undefined : serverUrlOf(preferences);
  const needsServer = homeUrl === null && status !== 'failed';
  const offline = !network.connected;

  // Until the engine has chosen a server, the one that it will ask for the list stands for it.
  const serverName = useStore(test.live, (progress) => progress?.server?.name);
  const serverUrl = useStore(test.live, (progress) => progress?.server?.url) ?? homeUrl;
  const subtitle = [serverName ?? homeUrl?.split('//')[1], describeNetwork(network)];

  return (
    <Screen
      title={t('title')}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      footer={<TestAction test={test} offline={offline} needsServer={needsServer} />}
    >
      {offline && <Notice tone="caution" title={t('common:noConnection')} message={t('offline')} />}
      {needsServer ? (
        <EmptyView icon={ServerIcon} title={t('noServer.title')} message={t('noServer.message')} />
      ) : (
        <TestBody test={test} sameDevice={isLoopbackUrl(serverUrl ?? '')} />
      )}
    </Screen>
  );
}

function TestBody({ test, sameDevice }: { test: SpeedTest; sameDevice: boolean }): ReactElement {
  const { t } = useTranslation('speedTest');
  const { state, live } = test;
  if (state.status === 'failed') return <TestFailureView failure={state.failure} />;
  if (state.status === 'unsaved') {
    return (
      <>
        <Notice tone="danger" title={t('unsaved.title')} message={t('unsaved.message')} />
        <Card>
          <ResultFigures result={state.result} />
        </Card>
        <ResultNotices result={state.result} />
        <DiscardGuard unsaved words={t('discard', { returnObjects: true })} />
      </>
    );
  }
  return (
    <>
      {state.status === 'cancelled' && <Notice message={t('cancelled')} />}
      <PhasePills live={live} />
      <LiveGauge live={live} />
      <TestSettingsNotice />
      {sameDevice && <SameDeviceNotice />}
      <LiveCards live={live} />
    </>
  );
}
