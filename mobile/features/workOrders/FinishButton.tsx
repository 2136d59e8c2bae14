import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '@/components/ui/ActionDialog';
import { Button } from '@/components/ui/Button';
import type { LocalOrder } from '@/repositories/workOrders';
import { useMove } from './useMove';

interface FinishButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'pill'> {
  order: LocalOrder;
  status: 'completed' | 'cancelled';
}

/** Completes or cancels an order. Neither can be undone, so it asks first. */
export function FinishButton({ order, status, ...look }: FinishButtonProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const move = useMove(order);
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <Button {...look} label={t(`finish.${status}.action`)} onPress={() => setAsking(true)} />
      <ActionDialog
        action={move}
        visible={asking}
        destructive={status === 'cancelled'}
        title={t(`finish.${status}.title`)}
        message={t(`finish.${status}.message`)}
        confirmLabel={t(`finish.${status}.action`)}
        cancelLabel={t(`finish.${status}.keep`)}
        onConfirm={() => move.mutate(status, { onSuccess: close })}
        onCancel={close}
      />
    </>
  );
}
