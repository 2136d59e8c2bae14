import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useIdentityState } from '@/stores/identity';

/** Says where a record made on this screen will go. */
export function DestinationNote(): ReactElement | null {
  const { t } = useTranslation('signIn');
  const { identity, status } = useIdentityState();
  if (status !== 'ready') return null;
  return (
    <Text variant="caption" color="inkSoft" testID="destination-note">
      {identity
        ? t(identity.expired ? 'destination.waiting' : 'destination.organisation', {
            email: identity.member.email,
            organisation: identity.orgName,
          })
        : t('destination.device')}
    </Text>
  );
}
