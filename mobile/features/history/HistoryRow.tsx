import type { Quantity } from '@gaugelark/core/format/quantities';
import type { ResultSummary } from '@gaugelark/core/storage/resultKind';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DIRECTION_COLORS } from '@/components/charts/directionColors';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { describeNetwork } from '@/features/results/describeNetwork';
import { useFormat } from '@/features/units/useFormat';
import type { ColorName } from '@/theme/tokens';

export function HistoryRow({ result }: { result: ResultSummary }): ReactElement {
  const { t } = useTranslation('history');
  const format = useFormat();
  const time = format.time(result.createdAt);
  // Such a test never crossed the network, which gets no credit for its figures.
  const network = result.sameDevice ? t('sameDevice') : describeNetwork(result);
  const download = format.speed(result.downloadMbps);
  const upload = format.speed(result.uploadMbps);
  const latency = format.milliseconds(result.latencyMs);
  return (
    <Card
      testID="history-row"
      className="gap-2"
      label={t('row', {
        when: [time, network].filter(Boolean).join(', '),
        download: download.text,
        upload: upload.text,
        latency: latency.text,
      })}
      onPress={() => router.navigate(`/results/${result.id}`)}
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">{time}</Text>
        <Text variant="caption" color="inkSoft" numberOfLines={1} className="max-w-full">
          {network}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-y-1">
        <Reading speed icon={ArrowDown} color={DIRECTION_COLORS.download} quantity={download} />
        <Reading speed icon={ArrowUp} color={DIRECTION_COLORS.upload} quantity={upload} />
        <Reading icon={Timer} color="inkSoft" quantity={latency} />
      </View>
    </Card>
  );
}

interface ReadingProps {
  icon: LucideIcon;
  color: ColorName;
  quantity: Quantity;
  speed?: boolean;
}

/** Speeds take a fixed share of the row where they can, so that figures line up down the list. */
function Reading({ icon, color, quantity, speed }: ReadingProps): ReactElement {
  return (
    <View className={`flex-row items-center gap-0.5 ${speed ? 'min-w-[37%] pr-0.5' : ''}`}>
      <Icon icon={icon} color={color} size="small" />
      <Text tabular variant="heading">
        {quantity.value}
        <Text variant="label" color="inkSoft">
          {` ${quantity.unit}`}
        </Text>
      </Text>
    </View>
  );
}
