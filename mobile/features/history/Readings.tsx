import type { Quantity } from '@gaugelark/core/format/quantities';
import type { Medians } from '@gaugelark/core/results/sources';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DIRECTION_COLORS } from '@/components/charts/directionColors';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/features/units/useFormat';
import type { ColorName } from '@/theme/tokens';

/** The three figures of a result or a group, as a sentence that starts with its name. */
export function useReadingsText(): (name: string, figures: Medians) => string {
  const { t } = useTranslation('history');
  const format = useFormat();
  return (name, figures) =>
    t('row', {
      name,
      download: format.speed(figures.downloadMbps).text,
      upload: format.speed(figures.uploadMbps).text,
      latency: format.milliseconds(figures.latencyMs).text,
    });
}

export function Readings({ figures }: { figures: Medians }): ReactElement {
  const format = useFormat();
  const download = format.speed(figures.downloadMbps);
  const upload = format.speed(figures.uploadMbps);
  return (
    <View className="flex-row flex-wrap gap-y-1">
      <Reading speed icon={ArrowDown} color={DIRECTION_COLORS.download} quantity={download} />
      <Reading speed icon={ArrowUp} color={DIRECTION_COLORS.upload} quantity={upload} />
      <Reading icon={Timer} color="inkSoft" quantity={format.milliseconds(figures.latencyMs)} />
    </View>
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
