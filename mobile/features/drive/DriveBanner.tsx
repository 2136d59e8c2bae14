import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useDrive, type DriveState } from '@/stores/drive';
import { useRecovery } from './queries';

const LOOKS = {
  running: { tone: 'brand', words: 'banner.running' },
  paused: { tone: 'caution', words: 'banner.paused' },
  hot: { tone: 'danger', words: 'banner.hot' },
  failing: { tone: 'danger', words: 'notices.storeFailed' },
} as const;

function conditionOf({ status }: DriveState): keyof typeof LOOKS | null {
  if (!status) return null;
  if (status.storeFailure) return 'failing';
  if (status.pausedBy === 'heat') return 'hot';
  return status.session.state === 'running' ? 'running' : 'paused';
}

/** The way back to an open drive, also to one that a kill left behind. */
export function DriveBanner(): ReactElement | null {
  const { t } = useTranslation('drive');
  useRecovery();
  const condition = useDrive(conditionOf);
  if (!condition) return null;
  const { tone, words } = LOOKS[condition];
  const action = { label: t('banner.open'), onPress: () => router.navigate('/drive') };
  return <Notice tone={tone} message={t(words)} action={action} testID="drive-banner" />;
}
