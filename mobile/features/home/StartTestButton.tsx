import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useNetworkStatus } from '@/features/network/useNetworkStatus';

/** Starts measuring in one tap. Offline it opens Speed Test to wait, so no test starts unasked later. */
export function StartTestButton(): ReactElement {
  const { t } = useTranslation();
  const { connected } = useNetworkStatus();
  return (
    <Button
      pill
      icon={Gauge}
      label={t('startTest')}
      onPress={() => router.navigate(connected ? '/speed-test?start=1' : '/speed-test')}
    />
  );
}
