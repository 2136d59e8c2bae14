import type { Battery } from '@gaugelark/core/device/battery';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { FactLine } from '@/components/ui/FactLine';
import { FieldNote } from '@/components/ui/FieldNote';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { saveDeviceSnapshot } from '@/repositories/deviceSnapshots';
import { readDeviceFacts, type DeviceFacts } from '@/services/device';
import { BatteryCard } from './BatteryCard';
import { useBatteryWatch } from './useBatteryWatch';

const FACTS = ['model', 'chipset', 'osVersion', 'build'] as const;

export function DeviceScreen(): ReactElement {
  const { t } = useTranslation('device');
  const [facts] = useState(readDeviceFacts);
  const query = useBatteryWatch();
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <SectionTitle>{t('system')}</SectionTitle>
      <Card className="py-3">
        {FACTS.map((fact) => (
          <FactLine key={fact} label={t(fact)} value={facts[fact]} testID={`device-${fact}`} />
        ))}
      </Card>
      <SectionTitle>{t('battery')}</SectionTitle>
      <QueryView query={query}>{(battery) => <BatteryCard battery={battery} />}</QueryView>
      {/* A reading left in the cache by an earlier visit is not saved under today's time. */}
      {query.data && query.isFetchedAfterMount && <SnapshotKeeper {...facts} {...query.data} />}
    </Screen>
  );
}

/** Saves the first reading and each change of level or power, and says so. */
function SnapshotKeeper(reading: DeviceFacts & Battery): ReactElement {
  const { t } = useTranslation(['device', 'common']);
  const { mutate, error } = useMutation({ mutationFn: saveDeviceSnapshot });
  const save = useEffectEvent(() => mutate(reading));
  useEffect(() => save(), [reading.batteryPct, reading.power]);
  if (!error) return <FieldNote hint={t('snapshots')} />;
  return (
    <Notice
      tone="danger"
      title={t('saveFailed')}
      message={error.message}
      action={{ label: t('common:retry'), onPress: () => mutate(reading) }}
    />
  );
}
