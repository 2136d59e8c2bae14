import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { FactLine } from '@/components/ui/FactLine';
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
      <FactLine
        label={t('level')}
        value={batteryPct === null ? null : percent(batteryPct).text}
        testID="battery-level"
      />
      <FactLine
        label={t('power')}
        value={power && t(`powerStates.${power}`)}
        testID="battery-power"
      />
      <FactLine
        label={t('temperature')}
        value={batteryTempC === null ? null : t('celsius', { degrees: batteryTempC.toFixed(1) })}
        testID="battery-temperature"
      />
      <FactLine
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
