import type { TestResult } from '@gaugelark/core/records/testResult';
import { COMPARED_COUNT } from '@gaugelark/core/results/comparison';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { queryKeys } from '@/features/queryKeys';
import { readResult } from '@/repositories/results';
import { Comparison } from './Comparison';

/** Oldest first, so that the charts read as time goes. */
async function readResults(ids: string[]): Promise<TestResult[]> {
  if (ids.length > COMPARED_COUNT.max) return [];
  const results = await Promise.all(ids.map((id) => readResult(id)));
  return results
    .filter((result) => result !== null)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

export function CompareScreen(): ReactElement {
  const { t } = useTranslation('compare');
  const params = useLocalSearchParams<{ ids?: string }>();
  const ids = [...new Set(String(params.ids ?? '').match(/[^,\s]+/g))];
  const query = useQuery({
    queryKey: queryKeys.comparison(ids),
    queryFn: () => readResults(ids),
    gcTime: 0,
  });
  return (
    <Screen title={t('title')}>
      <QueryView query={query} failureTitle={t('loadFailed')}>
        {(results) =>
          results.length < COMPARED_COUNT.min ? (
            <EmptyView
              icon={ChartColumn}
              title={t('empty.title')}
              message={t('empty.message', COMPARED_COUNT)}
            >
              <Button label={t('empty.action')} onPress={() => router.dismissTo('/history')} />
            </EmptyView>
          ) : (
            <>
              {results.length < ids.length && (
                <Notice message={t('missing', { count: ids.length - results.length })} />
              )}
              <Comparison results={results} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
