import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FactLine } from '@/components/ui/FactLine';
import { FieldNote } from '@/components/ui/FieldNote';
import { QueryView } from '@/components/ui/QueryView';
import { queryKeys } from '@/features/queryKeys';
import { watchForeground } from '@/services/foreground';
import {
  readLocationPermission,
  requestLocationPermission,
  type LocationPermission,
} from '@/services/location';
import { SettingsSection } from './SettingsSection';

export function LocationSection(): ReactElement {
  const { t } = useTranslation('settings');
  const query = useQuery({
    queryKey: queryKeys.locationPermission,
    queryFn: readLocationPermission,
  });
  const { refetch } = query;
  // The user may come back from the system's settings with another answer.
  useEffect(() => watchForeground((inForeground) => inForeground && void refetch()), [refetch]);

  return (
    <SettingsSection title={t('location.title')}>
      <QueryView query={query}>
        {(permission) => (
          <>
            <FactLine
              label={t('location.permission')}
              value={t(`location.states.${permission}`)}
              testID="location-permission"
            />
            <FieldNote
              hint={t(
                permission === 'granted' ? 'location.withLocation' : 'location.withoutLocation',
              )}
            />
            <PermissionAction permission={permission} onAnswered={() => void refetch()} />
          </>
        )}
      </QueryView>
    </SettingsSection>
  );
}

interface PermissionActionProps {
  permission: LocationPermission;
  onAnswered: () => void;
}

function PermissionAction({ permission, onAnswered }: PermissionActionProps): ReactElement {
  const { t } = useTranslation('settings');
  const canAsk = permission === 'undecided' || permission === 'denied';
  const action = useMutation<unknown>({
    mutationFn: () => (canAsk ? requestLocationPermission() : Linking.openSettings()),
    onSettled: onAnswered,
  });
  if (!canAsk && Platform.OS === 'web') return <FieldNote hint={t('location.inBrowser')} />;
  return (
    <>
      <Button
        variant="outline"
        label={t(canAsk ? 'location.allow' : 'location.openSystem')}
        busy={action.isPending}
        onPress={action.mutate}
      />
      {action.error && <FieldNote error={t('location.failed', { reason: action.error.message })} />}
    </>
  );
}
