import type { ScaleBar } from '@gaugelark/core/geo/scaleBar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function ScaleRule({ bar }: { bar: ScaleBar }): ReactElement {
  const { t } = useTranslation('map');
  const distance = t('distance', { amount: bar.amount, unit: bar.unit });
  return (
    <View accessible role="img" aria-label={t('scaleBar', { distance })}>
      <Text variant="label" color="inkSoft">
        {distance}
      </Text>
      <View className="h-1.5 border-x-2 border-b-2 border-inkSoft" style={{ width: bar.width }} />
    </View>
  );
}
