import type { RunSummary } from '@gaugelark/core/ipTools/runKind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/tokens';

const TONES: Record<RunSummary['status'], Tone> = {
  running: 'brand',
  done: 'good',
  failed: 'danger',
  cancelled: 'neutral',
};

export function RunHeading({ run }: { run: RunSummary }): ReactElement {
  const { t } = useTranslation('ipTools');
  return (
    <View className="flex-row items-start gap-3">
      <View className="flex-1">
        <Text variant="label" color="inkSoft">
          {t(`tools.${run.tool}`)}
        </Text>
        <Text variant="strong">{run.target}</Text>
      </View>
      <StatusPill label={t(`status.${run.status}`)} tone={TONES[run.status]} testID="ip-status" />
    </View>
  );
}
