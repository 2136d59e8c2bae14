import { SCALE_BREAKS, type SignalScale } from '@gaugelark/core/rf/scales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { gradeColor } from './gradeColor';

export function Legend({ scale }: { scale: SignalScale }): ReactElement {
  const { t } = useTranslation('map');
  const [first, second, third] = SCALE_BREAKS[scale].map((limit) => `${limit}`.replace('-', '−'));
  const entries = [
    [0, t(`legend.${scale}.best`, { limit: first })],
    [1, t('legend.between', { from: first, to: second })],
    [2, t('legend.between', { from: second, to: third })],
    [3, t(`legend.${scale}.worst`, { limit: third })],
    [null, t('legend.unknown')],
  ] as const;
  return (
    <View testID="map-legend" className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Text variant="label">{t(`legend.${scale}.title`)}</Text>
      {entries.map(([grade, label]) => (
        <View key={label} className="flex-row items-center gap-1">
          <View
            className="h-3 w-3 rounded-full border border-inkSoft"
            style={{ backgroundColor: gradeColor(grade) }}
          />
          <Text variant="caption" color="inkSoft">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
