import { useTranslation } from 'react-i18next';
import { failedAs } from '@/repositories/callFailure';
import { useIdentity } from '@/stores/identity';
import { useSyncStatus } from '@/stores/syncStatus';
import { useTestActivity } from '@/stores/testActivity';

/** A sentence on why records wait, and what will send them. */
export function useWaitReason(): string {
  const { t } = useTranslation('sync');
  const { sending, failure } = useSyncStatus();
  const testing = useTestActivity(({ running }) => running);
  if (useIdentity()?.expired) return t('reasons.expired');
  if (testing) return t('reasons.testing');
  if (sending) return t('reasons.sending');
  if (failedAs(failure, 'offline')) return t('reasons.offline');
  if (failedAs(failure, 'unreachable')) return t('reasons.unreachable');
  return failure ? t('reasons.failed', { reason: failure.message }) : t('reasons.soon');
}
