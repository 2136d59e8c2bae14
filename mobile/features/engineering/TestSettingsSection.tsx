import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FieldNote } from '@/components/ui/FieldNote';
import { ChangeFailure } from '@/features/settings/ChangeFailure';
import { SettingsSection } from '@/features/settings/SettingsSection';
import { usePreferenceChange } from '@/features/settings/usePreferenceChange';
import { usePreferences } from '@/stores/preferences';
import { ServerChoice } from './ServerChoice';
import { describeSetting, NUMBER_SETTINGS, valuesOf } from './testSettings';

export function TestSettingsSection(): ReactElement {
  const { t } = useTranslation('engineering');
  const preferences = usePreferences();
  const change = usePreferenceChange();
  return (
    <SettingsSection title={t('test.title')}>
      <ServerChoice onChange={(speedServerId) => change.mutate({ speedServerId })} />
      {NUMBER_SETTINGS.map((setting) => (
        <ChoiceField<number | null>
          key={setting}
          label={t(`test.${setting}`)}
          hint={t(`test.${setting}Hint`)}
          value={preferences[setting]}
          choices={[
            { value: null, label: t('test.automatic') },
            ...valuesOf(setting).map((value) => ({
              value,
              label: describeSetting(setting, value),
            })),
          ]}
          onChange={(value) => change.mutate({ [setting]: value })}
        />
      ))}
      <ChangeFailure change={change} />
      <FieldNote hint={t('test.scope')} />
    </SettingsSection>
  );
}
