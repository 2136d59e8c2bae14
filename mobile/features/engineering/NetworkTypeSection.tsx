import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldNote } from '@/components/ui/FieldNote';
import { Text } from '@/components/ui/Text';
import { SettingsSection } from '@/features/settings/SettingsSection';
import { openNetworkSettings } from '@/modules/device-probe/deviceProbe';

export function NetworkTypeSection(): ReactElement {
  const { t } = useTranslation('engineering');
  const open = useMutation({ mutationFn: openNetworkSettings });
  const refused = open.isError || open.data === false;
  return (
    <SettingsSection title={t('network.title')}>
      <Text color="inkSoft">{t('network.hint')}</Text>
      {Platform.OS === 'android' ? (
        <>
          <Button variant="outline" label={t('network.open')} onPress={open.mutate} />
          {refused && <FieldNote error={t('network.elsewhere')} />}
        </>
      ) : (
        <FieldNote hint={t('network.elsewhere')} />
      )}
    </SettingsSection>
  );
}
