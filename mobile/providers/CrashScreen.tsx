import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureView } from '@/components/ui/FailureView';

/** Shown in place of the whole stack, so it uses none of the providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-ground p-edge">
      <FailureView
        title={t('crash.title')}
        message={t('crash.message', { reason: error.message })}
        onRetry={() => void retry()}
      />
    </View>
  );
}
