import type { Measurement } from '@gaugelark/core/records/testResult';
import { ACTIVITIES, judge, type Activity } from '@gaugelark/core/results/verdicts';
import Gamepad from 'lucide-react-native/icons/gamepad-2';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FactLine } from '@/components/ui/FactLine';
import { IconTile } from '@/components/ui/IconTile';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/features/units/useFormat';

const ICONS = { video: MonitorPlay, calls: Phone, games: Gamepad };
const TONES = { good: 'good', fair: 'caution', poor: 'danger' } as const;
const DIRECTIONS = ['download', 'upload'] as const;

/** The verdicts, above the latency under load that mostly decides them. */
export function QualityCard({ result }: { result: Measurement }): ReactElement {
  const { t } = useTranslation('result');
  const { milliseconds } = useFormat();
  return (
    <Card className="gap-3">
      {ACTIVITIES.map((activity) => (
        <VerdictRow key={activity} activity={activity} result={result} />
      ))}
      <View className="border-t border-line pt-2">
        {DIRECTIONS.map((direction) => {
          const ms = result[direction].loadedLatencyMs;
          return (
            <FactLine
              key={direction}
              label={t(`quality.${direction}`)}
              value={ms === null ? null : milliseconds(ms).text}
              missing={t('notMeasured')}
            />
          );
        })}
        {DIRECTIONS.some((direction) => result[direction].loadedLatencyMs === null) && (
          <Text variant="caption" color="inkSoft">
            {t('quality.idleOnly')}
          </Text>
        )}
      </View>
    </Card>
  );
}

function VerdictRow({
  activity,
  result,
}: {
  activity: Activity;
  result: Measurement;
}): ReactElement {
  const { t } = useTranslation('result');
  const { grade, heldBackBy } = judge(activity, result);
  const figures = heldBackBy.map((figure) => t(`quality.figure.${figure}`)).join(', ');
  return (
    <View accessible testID={`verdict-${activity}`} className="flex-row items-center gap-3">
      <IconTile icon={ICONS[activity]} />
      <View className="flex-1">
        <Text variant="strong">{t(`quality.activity.${activity}`)}</Text>
        <Text variant="caption" color="inkSoft">
          {grade === 'good' ? t(`quality.meets.${activity}`) : t('quality.heldBack', { figures })}
        </Text>
      </View>
      <StatusPill label={t(`quality.grade.${grade}`)} tone={TONES[grade]} />
    </View>
  );
}
