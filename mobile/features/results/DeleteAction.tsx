import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { goBack } from '@/components/ui/goBack';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/services/toast';
import type { useDeleteResult } from './queries';

interface DeleteActionProps {
  id: string;
  /** A member's server holds it too. */
  shared: boolean;
  /** The screen's, because it outlives the result and so this button. */
  removal: ReturnType<typeof useDeleteResult>;
}

export function DeleteAction({ id, shared, removal }: DeleteActionProps): ReactElement {
  const { t } = useTranslation('result');
  const [asking, setAsking] = useState(false);
  const ask = (): void => {
    removal.reset();
    setAsking(true);
  };
  const leave = (): void => {
    showToast(t('remove.done'));
    goBack();
  };
  return (
    <>
      <IconButton icon={Trash} color="danger" label={t('remove.action')} onPress={ask} />
      <ConfirmDialog
        destructive
        visible={asking}
        title={t('remove.title')}
        message={t(shared ? 'remove.everywhere' : 'remove.message')}
        confirmLabel={t('remove.action')}
        busy={removal.isPending}
        onConfirm={() => removal.mutate(id, { onSuccess: leave })}
        onCancel={() => setAsking(false)}
      >
        {removal.error && (
          <Notice tone="danger" message={t('remove.failed', { reason: removal.error.message })} />
        )}
      </ConfirmDialog>
    </>
  );
}
