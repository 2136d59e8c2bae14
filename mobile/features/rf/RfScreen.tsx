import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { NeighbourTable } from './NeighbourTable';
import { OldReadingNotice } from './OldReadingNotice';
import { RfUnavailable } from './RfUnavailable';
import { ServingCell } from './ServingCell';
import { useRfStatus } from './useRfStatus';

export function RfScreen(): ReactElement {
  const { t } = useTranslation('rf');
  const query = useRfStatus();
  return (
    <Screen title={t('title')} subtitle={query.data?.available ? t('subtitle') : undefined}>
      <QueryView query={query} failureTitle={t('readFailed')}>
        {(status) =>
          status.available ? (
            <>
              <OldReadingNotice reading={status.reading} />
              <SectionTitle>{t('serving')}</SectionTitle>
              <ServingCell reading={status.reading} />
              <SectionTitle>{t('neighbours.title')}</SectionTitle>
              <NeighbourTable neighbours={status.reading.neighbours} />
            </>
          ) : (
            <RfUnavailable obstacles={status.obstacles} />
          )
        }
      </QueryView>
    </Screen>
  );
}
