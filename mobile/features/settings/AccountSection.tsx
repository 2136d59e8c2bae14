import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CallNotice, ExpiredNotice } from '@/components/ui/CallNotice';
import { FactLine } from '@/components/ui/FactLine';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/features/signIn/queries';
import { SignOutButton } from '@/features/signIn/SignOutButton';
import { useIdentityState } from '@/stores/identity';
import { SettingsSection } from './SettingsSection';

export function AccountSection(): ReactElement | null {
  const { t } = useTranslation(['signIn', 'members']);
  const { identity, status, error } = useIdentityState();
  const signOut = useSignOut();
  if (status === 'loading') return null;
  return (
    <SettingsSection title={t('account.title')}>
      <CallNotice error={error ?? signOut.error} />
      {identity ? (
        <>
          {identity.expired && <ExpiredNotice />}
          <View>
            <FactLine label={t('account.email')} value={identity.member.email} />
            <FactLine label={t('account.organisation')} value={identity.orgName} />
            <FactLine
              label={t('account.role')}
              value={t(`members:roles.${identity.member.role}`)}
            />
            <FactLine label={t('account.server')} value={identity.serverUrl} />
          </View>
          <SignOutButton onConfirm={() => signOut.mutate()} />
        </>
      ) : (
        <>
          {signOut.data?.revoked === false && <Notice message={t('account.notRevoked')} />}
          <Text color="inkSoft">{t('account.signedOut')}</Text>
          <Button
            variant="outline"
            label={t('signIn')}
            onPress={() => router.navigate('/sign-in')}
          />
        </>
      )}
    </SettingsSection>
  );
}
