import { Redirect } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureView } from '@/components/ui/FailureView';
import { Screen } from '@/components/ui/Screen';
import { ScreenStack } from '@/components/ui/ScreenStack';
import { ownerOf, refreshIdentity, useIdentityState } from '@/stores/identity';
import { MembershipContext } from './membership';

/** Admits members only. One whose sign-in has expired stays, since their work goes on offline. */
export function EnterpriseLayout(): ReactElement | null {
  const { t } = useTranslation('signIn');
  const { identity, status, error } = useIdentityState();
  const membership = useMemo(
    () => identity && { ...identity, owner: ownerOf(identity) },
    [identity],
  );

  if (membership) {
    return (
      // The key keeps one member's half-typed forms from the next.
      <MembershipContext key={JSON.stringify(membership.owner)} value={membership}>
        <ScreenStack />
      </MembershipContext>
    );
  }
  if (error) {
    return (
      <Screen title={t('title')}>
        <FailureView message={error.message} onRetry={refreshIdentity} />
      </Screen>
    );
  }
  return status === 'loading' ? null : <Redirect href="/sign-in" />;
}
