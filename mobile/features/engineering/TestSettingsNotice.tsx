import { testSettingsOf } from '@gaugelark/core/records/preferences';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { usePreferences } from '@/stores/preferences';
import { describeSetting, NUMBER_SETTINGS } from './testSettings';

/** Says which of the user's own settings the speed test obeys, if any. */
export function TestSettingsNotice(): ReactElement | null {
  const { t } = useTranslation('engineering');
  const settings = testSettingsOf(usePreferences());
  const parts = NUMBER_SETTINGS.flatMap((setting) => {
    const value = settings[setting];
    return value === null ? [] : describeSetting(setting, value);
  });
  if (settings.speedServerId !== null) parts.push(t('test.chosenServer'));
  if (parts.length === 0) return null;
  return <Notice message={t('test.inForce', { settings: parts.join(' · ') })} />;
}
