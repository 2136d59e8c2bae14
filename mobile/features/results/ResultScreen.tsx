import type { TestResult } from '@gaugelark/core/records/testResult';
import { router, useLocalSearchParams } from 'expo-router';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SpeedCurves } from '@/components/charts/SpeedCurves';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MissingItem } from '@/components/ui/MissingItem';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/features/units/useFormat';
import { DeleteAction } from './DeleteAction';
import { DetailsCard } from './DetailsCard';
import { PlaceCard } from './PlaceCard';
import { QualityCard } from './QualityCard';
import { useDeleteResult, useResult } from './queries';
import { ResultFigures } from './ResultFigures';
import { ResultNotices } from './ResultNotices';
import { ShareAction } from './ShareAction';

export function ResultScreen(): ReactElement {
  const { t } = useTranslation('result');
  const { id } = useLocalSearchParams<{ id: string }>();
  const format = useFormat();
  const query = useResult(id);
  const removal = useDeleteResult();
  const result = query.data;
  return (
    <Screen
      title={t('title')}
      subtitle={result ? format.time(result.createdAt) : undefined}
      actions={
        result && (
          <>
            <ShareAction result={result} />
            <DeleteAction id={id} shared={result.synced} removal={removal} />
          </>
        )
      }
      footer={
        result && (
          <Button
            pill
            icon={GaugeIcon}
            label={t('testAgain')}
            onPress={() => router.replace('/speed-test?start=1')}
          />
        )
      }
    >
      <QueryView query={query} loading={<Skeleton height={180} />} failureTitle={t('loadFailed')}>
        {(found) => (found ? <ResultBody result={found} /> : removal.isIdle && <Missing />)}
      </QueryView>
    </Screen>
  );
}

function ResultBody({ result }: { result: TestResult }): ReactElement {
  const { t } = useTranslation('result');
  const { speedUnit } = useFormat();
  const curves = { download: result.download.curve, upload: result.upload.curve };
  return (
    <>
      <Card className="gap-2">
        <ResultFigures result={result} testIDPrefix="result">
          <SpeedCurves curves={curves} unit={speedUnit} />
        </ResultFigures>
        <Text variant="caption" color="inkSoft">
          {t('lossNote')}
        </Text>
      </Card>
      <ResultNotices result={result} />
      <QualityCard result={result} />
      <DetailsCard result={result} />
      <PlaceCard result={result} />
    </>
  );
}

function Missing(): ReactElement {
  const { t } = useTranslation('result');
  const way = { label: t('missing.history'), href: '/history' } as const;
  return <MissingItem title={t('missing.title')} message={t('missing.message')} way={way} />;
}
