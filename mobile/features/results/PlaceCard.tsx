import type { TestResult } from '@gaugelark/core/records/testResult';
import { useMutation, useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MapPanel } from '@/components/map/MapPanel';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { queryKeys } from '@/features/queryKeys';
import { readLocationPermission, requestLocationPermission } from '@/services/location';

export function PlaceCard({ result: { lat, lon } }: { result: TestResult }): ReactElement {
  if (lat === null || lon === null) return <LocationOffer />;
  return <MapPanel content={{ kind: 'pin', position: { lat, lon } }} />;
}

/** Location is asked for here, because Android's prompt would send a running test to the background. */
function LocationOffer(): ReactElement {
  const { t } = useTranslation('result');
  const { data: permission, refetch } = useQuery({
    queryKey: queryKeys.locationPermission,
    queryFn: readLocationPermission,
  });
  const request = useMutation({
    mutationFn: requestLocationPermission,
    onSettled: () => refetch(),
  });
  const canAsk = permission === 'undecided' || permission === 'denied';
  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <IconTile icon={MapPin} tone="neutral" />
        <View className="flex-1">
          <Text variant="strong">{t('place.none')}</Text>
          {permission && (
            <Text variant="caption" color="inkSoft">
              {t(`place.${canAsk ? 'offer' : permission}`)}
            </Text>
          )}
        </View>
      </View>
      {canAsk && (
        <Button
          variant="outline"
          label={t('place.allow')}
          busy={request.isPending}
          onPress={request.mutate}
        />
      )}
    </Card>
  );
}
