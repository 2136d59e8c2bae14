import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureView } from '@/components/ui/FailureView';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { EngineeringSection } from '@/features/engineering/EngineeringSection';
import { refreshPreferences, usePreferencesState } from '@/stores/preferences';
import { AccountSection } from './AccountSection';
import { ChangeFailure } from './ChangeFailure';
import { DataLimitSection } from './DataLimitSection';
import { EraseSection } from './EraseSection';
import { ExportSection } from './ExportSection';
import { LocationSection } from './LocationSection';
import { ServerSection } from './ServerSection';
import { StreetMapsSection } from './StreetMapsSection';
import { UnitsSection } from './UnitsSection';
import { usePreferenceChange } from './usePreferenceChange';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { status, error } = usePreferencesState();
  // Another tab may have changed them since they were loaded.
  useEffect(refreshPreferences, []);

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      {status === 'loading' && <Skeleton />}
      {error && (
        <FailureView title={t('loadFailed')} message={error.message} onRetry={refreshPreferences} />
      )}
      {status === 'damaged' && <DamageNotice />}
      {(status === 'ready' || status === 'damaged') && (
        <>
          <ServerSection />
          <DataLimitSection />
          <UnitsSection />
          <LocationSection />
          <StreetMapsSection />
          <EngineeringSection />
          <AccountSection />
        </>
      )}
      {/* These are the way out when the settings cannot be read. */}
      {status !== 'loading' && (
        <>
          <ExportSection />
          <EraseSection />
        </>
      )}
    </Screen>
  );
}

function DamageNotice(): ReactElement {
  const { t } = useTranslation('settings');
  const change = usePreferenceChange();
  return (
    <>
      <Notice
        tone="caution"
        message={t('damaged')}
        action={{ label: t('keepDefaults'), onPress: () => change.mutate({}) }}
      />
      <ChangeFailure change={change} />
    </>
  );
}
