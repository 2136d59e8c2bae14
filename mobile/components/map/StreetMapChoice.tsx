import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { hasStreetMaps } from '@/services/streetMaps';
import { changePreferences, usePreferences } from '@/stores/preferences';

/** Turns street maps on, after saying what Mapbox will see, or off. Absent without a token. */
export function StreetMapChoice(): ReactElement | null {
  const { t } = useTranslation('map');
  const { streetMaps } = usePreferences();
  const [asking, setAsking] = useState(false);
  const choice = useMutation({
    mutationFn: (agreed: boolean) => changePreferences({ streetMaps: agreed }),
    onSettled: () => setAsking(false),
  });
  if (!hasStreetMaps()) return null;
  return (
    <>
      <Button
        variant="quiet"
        label={t(streetMaps ? 'streets.hide' : 'streets.show')}
        onPress={() => (streetMaps ? choice.mutate(false) : setAsking(true))}
      />
      {choice.isError && <Notice tone="danger" message={t('streets.saveFailed')} />}
      <ConfirmDialog
        visible={asking}
        title={t('streets.title')}
        message={t('streets.disclosure')}
        confirmLabel={t('streets.show')}
        busy={choice.isPending}
        onConfirm={() => choice.mutate(true)}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
