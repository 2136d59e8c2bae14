import type { NetworkType } from '@gaugelark/core/records/fields';
import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useNetworkStatus, type NetworkStatus } from '@/features/network/useNetworkStatus';
import { describeNetwork } from '@/features/results/describeNetwork';

const ICONS: Partial<Record<NetworkType, LucideIcon>> = {
  WIFI: Wifi,
  NONE: WifiOff,
  UNKNOWN: Globe,
};

function useWording({ networkType, carrier }: NetworkStatus): {
  name: string;
  detail: string | null;
} {
  const { t } = useTranslation(['home', 'common']);
  if (networkType === 'NONE') {
    return { name: t('common:noConnection'), detail: t('network.offlineHint') };
  }
  const typeName = describeNetwork({ networkType, carrier: null });
  if (typeName !== null) return { name: typeName, detail: carrier };
  return { name: carrier ?? t('network.unknown'), detail: t('network.unknownHint') };
}

export function NetworkCard(): ReactElement {
  const { t } = useTranslation('home');
  const status = useNetworkStatus();
  const { name, detail } = useWording(status);
  const { connected, networkType } = status;
  return (
    <Card className="flex-row items-center gap-3" testID="home-network">
      <IconTile icon={ICONS[networkType] ?? Signal} tone={connected ? 'brand' : 'danger'} />
      <View accessible aria-live="polite" className="flex-1 flex-row flex-wrap items-center gap-2">
        <View className="shrink grow">
          <Text variant="heading">{name}</Text>
          {detail !== null && (
            <Text variant="caption" color="inkSoft">
              {detail}
            </Text>
          )}
        </View>
        {connected && <StatusPill tone="good" label={t('network.connected')} />}
      </View>
    </Card>
  );
}
