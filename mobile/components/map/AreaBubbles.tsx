import { areaBubbles, BUBBLE, type Area } from '@gaugelark/core/geo/areas';
import type { Viewport } from '@gaugelark/core/geo/viewport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

const DIAMETER = 36;

export function AreaBubbles(props: { areas: readonly Area[]; view: Viewport }): ReactElement[] {
  const { t } = useTranslation('map');
  return areaBubbles(props.areas, props.view).map(({ x, y, count, labels }, index) => (
    <View
      key={index}
      testID="map-area"
      className="absolute items-center gap-0.5"
      style={{ left: x - BUBBLE.width / 2, top: y - DIAMETER / 2, width: BUBBLE.width }}
    >
      <View
        className="items-center justify-center rounded-full border-2 border-surface bg-wine px-2"
        style={{ minWidth: DIAMETER, minHeight: DIAMETER }}
      >
        <Text variant="label" color="surface" tabular>
          {count}
        </Text>
      </View>
      <Text variant="label" numberOfLines={1}>
        {labels.length > 1 ? t('mergedAreas', { count: labels.length }) : labels[0]}
      </Text>
    </View>
  ));
}
