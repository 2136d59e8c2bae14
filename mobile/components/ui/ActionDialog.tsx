import type { UseMutationResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { CallNotice } from './CallNotice';
import { ConfirmDialog } from './ConfirmDialog';

interface ActionDialogProps extends Omit<ComponentProps<typeof ConfirmDialog>, 'busy'> {
  action: Pick<UseMutationResult, 'isPending' | 'error' | 'reset'>;
}

/** Confirms a call and shows its failure. It steps aside while sign-in covers its screen. */
export function ActionDialog({
  action,
  visible,
  onCancel,
  children,
  ...dialog
}: ActionDialogProps): ReactElement {
  const focused = useIsFocused();
  const cancel = (): void => {
    action.reset();
    onCancel();
  };
  return (
    <ConfirmDialog
      {...dialog}
      visible={visible && focused}
      busy={action.isPending}
      onCancel={cancel}
    >
      {children}
      <CallNotice error={action.error} />
    </ConfirmDialog>
  );
}
