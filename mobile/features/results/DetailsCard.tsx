import type { TestResult } from '@gaugelark/core/records/testResult';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { useFormat } from '@/features/units/useFormat';
import { describeNetwork } from './describeNetwork';

export function DetailsCard({ result }: { result: TestResult }): ReactElement {
  const { t } = useTranslation('result');
  const format = useFormat();
  return (
    <Card className="py-3">
      <DetailRow label={t('details.network')} value={describeNetwork(result)} />
      <DetailRow
        label={t('details.cell')}
        value={result.cellId}
        missing={result.networkType === 'WIFI' ? t('details.noCellOnWifi') : undefined}
      />
      <DetailRow label={t('details.server')} value={result.serverName} />
      <DetailRow
        label={t('dataUsed')}
        value={t('details.dataAndTime', {
          data: format.bytes(result.bytesUsed).text,
          time: format.duration(result.elapsedMs),
        })}
      />
      <DetailRow
        label={t('details.streams')}
        value={t('details.streamCounts', {
          download: result.download.streams,
          upload: result.upload.streams,
        })}
      />
    </Card>
  );
}
