import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import type { WorkQuery } from './useWork';
import { NoWorkYet, WorkNotices } from './WorkView';

/** Stands in for a campaign or order that the lists lack. The server has its say first. */
export function MissingItem({ work, title }: { work: WorkQuery; title: string }): ReactElement {
  const { t } = useTranslation('campaigns');
  if (!work.data) return <NoWorkYet work={work} />;
  if (work.checking) return <Skeleton />;
  return (
    <>
      <WorkNotices work={work} />
      <EmptyView icon={SearchX} title={title} message={t('missing.message')}>
        <Button label={t('missing.action')} onPress={() => router.dismissTo('/campaigns')} />
      </EmptyView>
    </>
  );
}
