import type { TestResult } from '@gaugelark/core/records/testResult';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { FactLine } from '@/components/ui/FactLine';
import { useFormat } from '@/features/units/useFormat';
import { describeNetwork } from './describeNetwork';

export function DetailsCard({ result }: { result: TestResult }): ReactElement {
  const { t } = useTranslation('result');
  const format = useFormat();
  return (
    <Card className="py-3">
      <FactLine label={t('details.network')} value={describeNetwork(result)} />
      <FactLine
        label={t('details.cell')}
        value={result.cellId}
        missing={result.networkType === 'WIFI' ? t('details.noCellOnWifi') : undefined}
      />
      <FactLine label={t('details.server')} value={result.serverName} />
      <FactLine
        label={t('dataUsed')}
        value={t('details.dataAndTime', {
          data: format.bytes(result.bytesUsed).text,
          time: format.duration(result.elapsedMs),
        })}
      />
      <FactLine
        label={t('details.streams')}
        value={t('details.streamCounts', {
          download: result.download.streams,
          upload: result.upload.streams,
        })}
      />
    </Card>
  );
}
