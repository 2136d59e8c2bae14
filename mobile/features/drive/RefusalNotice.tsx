import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import type { DriveRefusal } from '@/repositories/drives';

export function RefusalNotice({ refusal }: { refusal: DriveRefusal }): ReactElement {
  const { t } = useTranslation('drive');
  const openSettings = { label: t('openSettings'), onPress: () => void Linking.openSettings() };
  return (
    <Notice
      tone="caution"
      title={t(`refusals.${refusal}.title`)}
      message={t(`refusals.${refusal}.message`)}
      action={refusal === 'location' && Platform.OS !== 'web' ? openSettings : undefined}
    />
  );
}
