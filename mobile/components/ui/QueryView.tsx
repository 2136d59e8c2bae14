import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureView } from './FailureView';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'refetch'>;
  children: (data: Data) => ReactNode;
  loading?: ReactNode;
  failureTitle?: string;
}

/** A query's three states. Data that is already on screen stays there when a refresh fails. */
export function QueryView<Data>({
  query,
  children,
  loading = <Skeleton />,
  failureTitle,
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = query;
  const retry = (): void => void query.refetch();

  if (data === undefined) {
    return error ? (
      <FailureView title={failureTitle} message={error.message} onRetry={retry} />
    ) : (
      <>{loading}</>
    );
  }
  return (
    <>
      {error && (
        <Notice
          tone="caution"
          message={t('refreshFailed')}
          action={{ label: t('retry'), onPress: retry }}
        />
      )}
      {children(data)}
    </>
  );
}
