import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failedAs } from '@/repositories/callFailure';
import { useIdentity } from '@/stores/identity';
import { Notice } from './Notice';

export function ExpiredNotice(): ReactElement {
  const { t } = useTranslation('signIn');
  return (
    <Notice
      tone="caution"
      title={t('expired.title')}
      message={t('expired.message')}
      action={{ label: t('expired.action'), onPress: () => router.navigate('/sign-in') }}
    />
  );
}

/** Why an action failed, in the server's words where it gave any. */
export function CallNotice({ error }: { error: Error | null }): ReactElement | null {
  const identity = useIdentity();
  if (failedAs(error, 'signedOut') && identity) return identity.expired ? <ExpiredNotice /> : null;
  return error && <Notice tone="danger" message={error.message} testID="call-failure" />;
}
