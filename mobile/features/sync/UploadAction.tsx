import type { SessionOverview } from '@gaugelark/core/storage/sessionStore';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { sendNow } from '@/repositories/sync';
import { useIdentity } from '@/stores/identity';
import { useSyncStatus } from '@/stores/syncStatus';
import { useSessionRefusal } from './queries';

/**
 * A summary's main action, for its footer: "send now". It is absent when nothing of the session
 * waits. `UploadNotice` says how the upload stands.
 */
export function UploadAction({ overview }: { overview: SessionOverview }): ReactElement | null {
  const { t } = useTranslation('sync');
  const { session, unsentCount } = overview;
  const sending = useSyncStatus((status) => status.sending);
  const expired = useIdentity()?.expired;
  // A session with a refused part stays unsent itself.
  const neverSent = useSessionRefusal(session.id) ? 1 : 0;
  if (unsentCount <= neverSent) return null;
  const upload = (): void => (expired ? router.navigate('/sign-in') : sendNow());
  return <Button pill icon={CloudUpload} label={t('upload')} busy={sending} onPress={upload} />;
}
