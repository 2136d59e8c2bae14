import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { openSettings } from './TestAction';
import type { ShownFailure } from './useSpeedTest';

const MENDED_IN_SETTINGS: ShownFailure[] = ['unreachable', 'rejected', 'intercepted', 'dataLimit'];

/** Takes the gauge's place, so that no figure of a failed test stays on show. */
export function TestFailureView({ failure }: { failure: ShownFailure }): ReactElement {
  const { t } = useTranslation('speedTest');
  return (
    <View role="alert" aria-live="polite" className="grow">
      <EmptyView
        icon={CircleAlert}
        tone="danger"
        title={t(`failure.${failure}.title`)}
        message={t('nothingSaved', { advice: t(`failure.${failure}.advice`) })}
      >
        {MENDED_IN_SETTINGS.includes(failure) && (
          <Button variant="quiet" label={t('openSettings')} onPress={openSettings} />
        )}
      </EmptyView>
    </View>
  );
}
