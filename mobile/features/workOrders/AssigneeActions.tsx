import { router, useNavigation } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CallNotice } from '@/components/ui/CallNotice';
import type { LocalOrder } from '@/repositories/workOrders';
import { FinishButton } from './FinishButton';
import { useMove } from './useMove';

const TEST_ROUTES = { drive: '/drive', inbuilding: '/in-building' } as const;

/** The assignee's next step: Accept, Start, then Complete. */
export function AssigneeActions({ order }: { order: LocalOrder }): ReactElement {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const move = useMove(order);
  const openTest = (): void => {
    // A slow reply may come after the user has gone elsewhere, or been sent to sign-in.
    if (navigation.isFocused())
      router.navigate(`${TEST_ROUTES[order.type]}?workOrderId=${order.id}`);
  };
  const accept = (): void => move.mutate('accepted');
  const start = (): void => move.mutate('in_progress', { onSuccess: openTest });
  const busy = move.isPending;
  return (
    <>
      <CallNotice error={move.error} />
      {order.status === 'open' && (
        <Button pill icon={Check} label={t('accept')} busy={busy} onPress={accept} />
      )}
      {order.status === 'accepted' && (
        <Button pill icon={Play} label={t('start')} busy={busy} onPress={start} />
      )}
      {order.status === 'in_progress' && (
        <>
          <Button variant="quiet" label={t(`openTest.${order.type}`)} onPress={openTest} />
          <FinishButton pill order={order} status="completed" />
        </>
      )}
    </>
  );
}
