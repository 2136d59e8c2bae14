import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FieldNote } from '@/components/ui/FieldNote';
import { Notice } from '@/components/ui/Notice';
import { EXPORT_NAMES, exportLocalData } from '@/repositories/localExport';
import { SettingsSection } from './SettingsSection';

export function ExportSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { mutate, variables, isPending, data, error } = useMutation({
    mutationFn: exportLocalData,
  });
  return (
    <SettingsSection title={t('export.title')}>
      <FieldNote hint={t('export.hint')} />
      {EXPORT_NAMES.map((name) => (
        <Button
          key={name}
          variant="outline"
          icon={Download}
          label={t(`export.${name}`)}
          busy={isPending && variables === name}
          disabled={isPending && variables !== name}
          onPress={() => mutate(name)}
        />
      ))}
      {data && <Notice tone="good" message={t('export.done', { count: data.count })} />}
      {data && data.leftOutCount > 0 && (
        <Notice tone="caution" message={t('export.leftOut', { count: data.leftOutCount })} />
      )}
      {error && <Notice tone="danger" message={t('export.failed', { reason: error.message })} />}
    </SettingsSection>
  );
}
