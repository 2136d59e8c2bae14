import { router, useFocusEffect } from 'expo-router';
import Server from 'lucide-react-native/icons/server';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Identity } from '@/repositories/identity';
import { serverUrlOf } from '@/repositories/preferences';
import { isSameOwner, ownerOf, useIdentityState } from '@/stores/identity';
import { usePreferencesState } from '@/stores/preferences';
import { CodeStep, type CodeRequest } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const { identity, status } = useIdentityState();
  const settings = usePreferencesState();
  if (status === 'loading' || settings.status === 'loading') {
    return (
      <Screen title={t('title')}>
        <Skeleton count={1} />
      </Screen>
    );
  }
  // Unsent records wait for the server that they were made under, whatever Settings says now.
  const serverUrl = identity?.serverUrl ?? serverUrlOf(settings.preferences);
  return serverUrl === null ? <NoServer /> : <Steps serverUrl={serverUrl} identity={identity} />;
}

/** A member whose sign-in had expired goes back to what they were doing. */
function useLeaveOnceSignedIn(identity: Identity | null): void {
  const [interrupted] = useState(identity?.expired ? ownerOf(identity) : null);
  useFocusEffect(
    useCallback(() => {
      if (!identity || identity.expired) return;
      if (isSameOwner(interrupted, ownerOf(identity)) && router.canGoBack()) router.back();
      else router.dismissTo('/campaigns');
    }, [identity, interrupted]),
  );
}

interface StepsProps {
  serverUrl: string;
  identity: Identity | null;
}

function Steps({ serverUrl, identity }: StepsProps): ReactElement {
  const [email, setEmail] = useState(identity?.member.email ?? '');
  const [request, setRequest] = useState<CodeRequest | null>(null);
  useLeaveOnceSignedIn(identity);

  if (request?.serverUrl === serverUrl) {
    return <CodeStep request={request} onOtherEmail={() => setRequest(null)} />;
  }
  const sent = (next: CodeRequest): void => {
    setEmail(next.email);
    setRequest(next);
  };
  return (
    <EmailStep serverUrl={serverUrl} email={email} expired={identity?.expired} onSent={sent} />
  );
}

function NoServer(): ReactElement {
  const { t } = useTranslation('signIn');
  return (
    <Screen title={t('title')}>
      <EmptyView icon={Server} title={t('noServer.title')} message={t('noServer.message')}>
        <Button label={t('noServer.action')} onPress={() => router.navigate('/settings')} />
      </EmptyView>
    </Screen>
  );
}
