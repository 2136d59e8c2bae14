import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StreetMapChoice } from '@/components/map/StreetMapChoice';
import { Text } from '@/components/ui/Text';
import { hasStreetMaps } from '@/services/streetMaps';
import { usePreferences } from '@/stores/preferences';
import { SettingsSection } from './SettingsSection';

export function StreetMapsSection(): ReactElement {
  const { t } = useTranslation('settings');
  const consent = usePreferences().streetMaps ? 'on' : 'off';
  return (
    <SettingsSection title={t('streetMaps.title')}>
      <Text color="inkSoft">{t(`streetMaps.${hasStreetMaps() ? consent : 'unavailable'}`)}</Text>
      <StreetMapChoice />
    </SettingsSection>
  );
}
