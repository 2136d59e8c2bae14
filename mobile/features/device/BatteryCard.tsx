import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { FieldNote } from '@/components/ui/FieldNote';
import { useFormat } from '@/features/units/useFormat';
import type { WatchedBattery } from './useBatteryWatch';

export function BatteryCard({ battery }: { battery: WatchedBattery }): ReactElement {
  const { t } = useTranslation('device');
  const { percent, duration } = useFormat();
  const { batteryPct, power, batteryTempC, drain } = battery;
  const measurable = batteryPct !== null && power !== null;
  const waiting = t(power === 'unplugged' ? 'drain.measuring' : 'drain.pluggedIn');
  return (
    <Card className="py-3">
      <DetailRow
        label={t('level')}
        value={batteryPct === null ? null : percent(batteryPct).text}
        testID="battery-level"
      />
      <DetailRow
        label={t('power')}
        value={power && t(`powerStates.${power}`)}
        testID="battery-power"
      />
      <DetailRow
        label={t('temperature')}
        value={batteryTempC === null ? null : t('celsius', { degrees: batteryTempC.toFixed(1) })}
        testID="battery-temperature"
      />
      <DetailRow
        label={t('drain.label')}
        value={drain && percent(drain.pctPerHour).text}
        missing={measurable ? waiting : undefined}
        testID="battery-drain"
      />
      {measurable && (
        <FieldNote
          hint={drain ? t('drain.basis', { time: duration(drain.measuredMs) }) : t('drain.waiting')}
        />
      )}
    </Card>
  );
}
