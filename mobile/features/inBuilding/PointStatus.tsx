import type { SessionRecords } from '@gaugelark/core/sessions/sessionRecords';
import { freshRsrp } from '@gaugelark/core/sessions/signalValues';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/features/units/useFormat';
import { announce } from '@/services/announce';

/** What the last point found, or what to do for the first. */
function useLastPoint({ samples, steps }: SessionRecords): string {
  const { t } = useTranslation(['inBuilding', 'drive']);
  const format = useFormat();
  const sample = samples.at(-1);
  if (!sample) return t('live.hint');
  const ping = steps.findLast(({ ts }) => ts === sample.ts);
  const rsrp = freshRsrp(sample);
  const reasons: Record<string, string> = t('drive:reasons', { returnObjects: true });
  const findings = [
    rsrp !== null && t('drive:dBm', { level: `${rsrp}`.replace('-', '−') }),
    ping?.reason && (reasons[ping.reason] ?? ping.reason),
    ping && ping.latencyMs !== null && format.milliseconds(ping.latencyMs).text,
    ping?.lossPct && t('drive:steps.loss', { loss: format.percent(ping.lossPct).text }),
  ];
  return t('live.last', { findings: findings.filter(Boolean).join(' · ') });
}

interface PointStatusProps {
  records: SessionRecords;
  measuring: boolean;
}

export function PointStatus({ records, measuring }: PointStatusProps): ReactElement {
  const { t } = useTranslation('inBuilding');
  const lastPoint = useLastPoint(records);
  const title = measuring ? t('live.measuring') : t('points', { count: records.samples.length });
  const detail = measuring ? t('live.standStill') : lastPoint;
  useEffect(() => announce(`${title}. ${detail}`), [title, detail]);
  return (
    <View accessible testID="point-status">
      <Text tabular variant="strong">
        {title}
      </Text>
      <Text tabular variant="caption" color="inkSoft">
        {detail}
      </Text>
    </View>
  );
}
