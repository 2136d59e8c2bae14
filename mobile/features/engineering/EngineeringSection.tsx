import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ChangeFailure } from '@/features/settings/ChangeFailure';
import { SettingsSection } from '@/features/settings/SettingsSection';
import { usePreferenceChange } from '@/features/settings/usePreferenceChange';
import { usePreferences } from '@/stores/preferences';

export function EngineeringSection(): ReactElement {
  const { t } = useTranslation('engineering');
  const { engineeringMode } = usePreferences();
  const change = usePreferenceChange();
  const [warning, setWarning] = useState(false);
  const turn = (on: boolean): void => {
    setWarning(false);
    change.mutate({ engineeringMode: on });
  };
  return (
    <SettingsSection title={t('section.title')}>
      <SwitchRow
        label={t('title')}
        hint={t(engineeringMode ? 'section.hintOn' : 'section.hintOff')}
        value={engineeringMode}
        onChange={(on) => (on ? setWarning(true) : turn(false))}
        testID="engineering-switch"
      />
      <ChangeFailure change={change} />
      {engineeringMode && (
        <Button
          variant="outline"
          label={t('section.open')}
          onPress={() => router.navigate('/engineering')}
        />
      )}
      <ConfirmDialog
        visible={warning}
        title={t('warning.title')}
        message={t('warning.message')}
        confirmLabel={t('warning.confirm')}
        onConfirm={() => turn(true)}
        onCancel={() => setWarning(false)}
      />
    </SettingsSection>
  );
}
