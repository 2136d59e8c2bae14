import { DISTANCE_UNITS, SPEED_UNITS } from '@gaugelark/core/format/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { usePreferences } from '@/stores/preferences';
import { ChangeFailure } from './ChangeFailure';
import { SettingsSection } from './SettingsSection';
import { usePreferenceChange } from './usePreferenceChange';

export function UnitsSection(): ReactElement {
  const { t } = useTranslation('settings');
  const change = usePreferenceChange();
  const preferences = usePreferences();
  return (
    <SettingsSection title={t('units.title')}>
      <ChoiceField
        label={t('units.speed')}
        value={preferences.speedUnit}
        choices={SPEED_UNITS.map((unit) => ({
          value: unit,
          label: unit,
          hint: t(`units.speedHints.${unit}`),
        }))}
        onChange={(speedUnit) => change.mutate({ speedUnit })}
      />
      <ChoiceField
        label={t('units.distance')}
        value={preferences.distanceUnit}
        choices={DISTANCE_UNITS.map((unit) => ({
          value: unit,
          label: t(`units.distances.${unit}`),
        }))}
        onChange={(distanceUnit) => change.mutate({ distanceUnit })}
      />
      <ChangeFailure change={change} />
    </SettingsSection>
  );
}
