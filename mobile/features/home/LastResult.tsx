import type { TestResult } from '@gaugelark/core/records/testResult';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLatestResult, useResult } from '@/features/results/queries';
import { ResultFigures } from '@/features/results/ResultFigures';
import { useFormat } from '@/features/units/useFormat';

const LOADING = <Skeleton count={1} height={190} />;

export function LastResult(): ReactElement {
  const { t } = useTranslation('home');
  return (
    <QueryView
      query={useLatestResult()}
      loading={LOADING}
      failureTitle={t('lastResult.loadFailed')}
    >
      {(latest) => (latest ? <WholeResult id={latest.id} /> : <Welcome />)}
    </QueryView>
  );
}

function Welcome(): ReactElement {
  const { t } = useTranslation('home');
  return (
    <Card className="gap-3">
      <IconTile icon={Gauge} />
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="title">
          {t('welcome.title')}
        </Text>
        <Text color="inkSoft">{t('welcome.message')}</Text>
      </View>
    </Card>
  );
}

/** A summary has no jitter or loss. If the record is damaged, the one before takes its place. */
function WholeResult({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('home');
  return (
    <QueryView query={useResult(id)} loading={LOADING} failureTitle={t('lastResult.loadFailed')}>
      {(result) => (result ? <ResultCard result={result} /> : LOADING)}
    </QueryView>
  );
}

function ResultCard({ result }: { result: TestResult }): ReactElement {
  const { t } = useTranslation(['home', 'history']);
  const format = useFormat();
  return (
    <Card
      className="gap-3"
      testID="last-result"
      onPress={() => router.navigate(`/results/${result.id}`)}
    >
      <View className="flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong">{t('lastResult.title')}</Text>
          <Text variant="caption" color="inkSoft">
            {format.time(result.createdAt)}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="inkSoft" size="small" />
      </View>
      <ResultFigures result={result} />
      {result.sameDevice && (
        <Text variant="caption" color="caution">
          {t('history:sameDevice')}
        </Text>
      )}
    </Card>
  );
}
