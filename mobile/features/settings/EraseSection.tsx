import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FieldNote } from '@/components/ui/FieldNote';
import { Notice } from '@/components/ui/Notice';
import { queryKeys } from '@/features/queryKeys';
import { eraseLocalData, readWorkAtRisk } from '@/repositories/localData';
import { showToast } from '@/services/toast';
import { SettingsSection } from './SettingsSection';

export function EraseSection(): ReactElement {
  const { t } = useTranslation('settings');
  const [asking, setAsking] = useState(false);
  return (
    <SettingsSection title={t('erase.title')}>
      <FieldNote hint={t('erase.hint')} />
      <Button
        variant="danger"
        icon={Trash}
        label={t('erase.action')}
        onPress={() => setAsking(true)}
      />
      {asking && <EraseDialog onClose={() => setAsking(false)} />}
    </SettingsSection>
  );
}

/** It cannot be confirmed until the unsent work has been counted, so the warning is never late. */
function EraseDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const client = useQueryClient();
  const risk = useQuery({ queryKey: queryKeys.workAtRisk, queryFn: readWorkAtRisk, gcTime: 0 });
  const erase = useMutation({
    mutationFn: eraseLocalData,
    onSuccess: () => {
      onClose();
      showToast(t('erase.done'));
      router.dismissTo('/');
    },
    onSettled: () => {
      client.getMutationCache().clear();
      void client.resetQueries();
    },
  });
  const { ownCount = 0, othersHaveSome = false } = risk.data ?? {};
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('erase.question')}
      message={t('erase.effect')}
      confirmLabel={t('erase.confirm')}
      busy={risk.isPending || erase.isPending}
      onConfirm={() => erase.mutate()}
      onCancel={onClose}
    >
      {ownCount > 0 && <Notice tone="caution" message={t('erase.unsent', { count: ownCount })} />}
      {othersHaveSome && <Notice tone="caution" message={t('erase.othersUnsent')} />}
      {risk.isError && <Notice tone="caution" message={t('erase.unsentUnknown')} />}
      {erase.error && (
        <Notice tone="danger" message={t('erase.failed', { reason: erase.error.message })} />
      )}
    </ConfirmDialog>
  );
}
