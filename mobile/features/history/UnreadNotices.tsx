import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { ResultList } from '@/repositories/results';

/** Accounts for the records that the list leaves out. */
export function UnreadNotices({ list }: { list: ResultList }): ReactElement {
  const { t } = useTranslation('history');
  const { damagedCount, newerCount } = list;
  return (
    <>
      {damagedCount > 0 && (
        <Notice tone="caution" message={t('damaged', { count: damagedCount })} />
      )}
      {newerCount > 0 && <Notice message={t('newer', { count: newerCount })} />}
    </>
  );
}
