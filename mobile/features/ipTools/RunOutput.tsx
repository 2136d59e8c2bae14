import type { DiagnosticRun } from '@gaugelark/core/records/diagnosticRun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { RunHeading } from './RunHeading';

export function RunOutput({ run }: { run: DiagnosticRun }): ReactElement {
  const { t } = useTranslation('ipTools');
  return (
    <Card className="gap-3">
      <View aria-live="polite">
        <RunHeading run={run} />
      </View>
      <View className="rounded-tile bg-sunken p-3">
        <Text selectable tabular variant="caption" testID="ip-output">
          {run.output || t(run.status === 'running' ? 'waiting' : 'noOutput')}
        </Text>
      </View>
      <Text variant="caption" color="inkSoft">
        {t('fromServer')}
      </Text>
    </Card>
  );
}
