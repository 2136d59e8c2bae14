import type { StoredSession } from '@gaugelark/core/storage/sessionStore';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingItem } from '@/components/ui/MissingItem';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { UploadAction } from '@/features/sync/UploadAction';
import { useFormat } from '@/features/units/useFormat';
import { UploadNotice } from './UploadNotice';

interface StoredSessionScreenProps<Stored> {
  title: string;
  missingTitle: string;
  query: UseQueryResult<Stored | null>;
  children: (stored: Stored) => ReactNode;
}

/** The frame of a summary on this device: how its upload stands, and what of it was lost. */
export function StoredSessionScreen<Stored extends StoredSession>({
  title,
  missingTitle,
  query,
  children,
}: StoredSessionScreenProps<Stored>): ReactElement {
  const { t } = useTranslation('drive');
  const format = useFormat();
  const { data } = query;
  return (
    <Screen
      title={title}
      subtitle={data ? format.time(data.session.startedAt) : undefined}
      footer={data?.unsentCount ? <UploadAction overview={data} /> : null}
    >
      <QueryView query={query}>
        {(stored) =>
          stored ? (
            <>
              <UploadNotice overview={stored} />
              {stored.lostCount > 0 && (
                <Notice tone="caution" message={t('summary.lost', { count: stored.lostCount })} />
              )}
              {children(stored)}
            </>
          ) : (
            <MissingItem title={missingTitle} message={t('summary.missingHelp')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
