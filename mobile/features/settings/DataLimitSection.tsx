import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { useFormat } from '@/features/units/useFormat';
import { usePreferences } from '@/stores/preferences';
import { ChangeFailure } from './ChangeFailure';
import { SettingsSection } from './SettingsSection';
import { usePreferenceChange } from './usePreferenceChange';

const EXAMPLE_MBPS = 100;
const LIMITS_BYTES = [10, 25, 50, 100, 250, 500, 1000].map((megabytes) => megabytes * 1_000_000);

export function DataLimitSection(): ReactElement {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const change = usePreferenceChange();
  const preferences = usePreferences();
  return (
    <SettingsSection title={t('dataLimit.title')}>
      <ChoiceField<number | null>
        label={t('dataLimit.label')}
        hint={t('dataLimit.hint', { speed: format.speed(EXAMPLE_MBPS).text })}
        value={preferences.dataLimitBytes}
        choices={[
          { value: null, label: t('dataLimit.none') },
          ...LIMITS_BYTES.map((bytes) => ({ value: bytes, label: format.bytes(bytes).text })),
        ]}
        onChange={(dataLimitBytes) => change.mutate({ dataLimitBytes })}
      />
      <ChangeFailure change={change} />
    </SettingsSection>
  );
}
