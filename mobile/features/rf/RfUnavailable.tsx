import type { RfObstacle } from '@gaugelark/core/rf/availability';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { FieldNote } from '@/components/ui/FieldNote';
import { queryKeys } from '@/features/queryKeys';
import { requestRfPermissions } from '@/services/radio';

/** Names everything that keeps cell data from the app, and asks for what the user can grant. */
export function RfUnavailable({ obstacles }: { obstacles: RfObstacle[] }): ReactElement {
  const { t } = useTranslation(['rf', 'common']);
  const reasons = obstacles.map((obstacle) => t(`obstacles.${obstacle}`));
  const canAsk = obstacles.includes('phoneState') || obstacles.includes('fineLocation');
  return (
    <EmptyView
      icon={RadioTower}
      tone="neutral"
      title={t('common:notAvailable')}
      message={[...reasons, ...(canAsk ? [t('why')] : [])].join(' ')}
    >
      {canAsk && <PermissionRequest />}
    </EmptyView>
  );
}

function PermissionRequest(): ReactElement {
  const { t } = useTranslation('rf');
  const client = useQueryClient();
  const ask = useMutation({
    mutationFn: requestRfPermissions,
    onSettled: () => client.invalidateQueries({ queryKey: queryKeys.rf }),
  });
  const leave = useMutation({ mutationFn: () => Linking.openSettings() });
  const action = ask.data?.blocked ? leave : ask;
  return (
    <>
      <Button
        label={t(action === ask ? 'allow' : 'openSystem')}
        busy={action.isPending}
        onPress={action.mutate}
      />
      {action.error && <FieldNote error={t('askFailed', { reason: action.error.message })} />}
    </>
  );
}
