import type { DiagnosticRun } from '@gaugelark/core/records/diagnosticRun';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { FactLine } from '@/components/ui/FactLine';
import { MissingItem } from '@/components/ui/MissingItem';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/features/units/useFormat';
import { useSavedRun } from './queries';
import { RunOutput } from './RunOutput';

export function SavedRunScreen(): ReactElement {
  const { t } = useTranslation('ipTools');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSavedRun(id);
  return (
    <Screen title={t('detail.title')} subtitle={t('title')}>
      <QueryView query={query}>
        {(run) =>
          run ? (
            <>
              <RunOutput run={run} />
              <RunDetails run={run} />
            </>
          ) : (
            <MissingItem title={t('detail.missingTitle')} message={t('detail.missingMessage')} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function RunDetails({ run }: { run: DiagnosticRun }): ReactElement {
  const { t } = useTranslation('ipTools');
  const { count, maxHops, recordType, ports } = run.params;
  return (
    <Card>
      <FactLine label={t('detail.started')} value={useFormat().fullTime(run.startedAt)} />
      {count !== undefined && <FactLine label={t('count.label')} value={String(count)} />}
      {maxHops !== undefined && <FactLine label={t('maxHops.label')} value={String(maxHops)} />}
      {recordType !== undefined && <FactLine label={t('recordType')} value={recordType} />}
      {ports && <FactLine label={t('ports.label')} value={ports.join(', ')} />}
    </Card>
  );
}
