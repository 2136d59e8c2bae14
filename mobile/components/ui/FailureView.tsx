import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { EmptyView } from './EmptyView';

interface FailureViewProps {
  title?: string;
  /** The cause. */
  message: string;
  onRetry?: () => void;
}

export function FailureView({ title, message, onRetry }: FailureViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="alert" aria-live="polite" className="grow">
      <EmptyView
        icon={CircleAlert}
        tone="danger"
        title={title ?? t('loadFailed')}
        message={message}
      >
        {onRetry && <Button variant="outline" label={t('retry')} onPress={onRetry} />}
      </EmptyView>
    </View>
  );
}
