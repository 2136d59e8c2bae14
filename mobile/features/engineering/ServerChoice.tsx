import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Notice } from '@/components/ui/Notice';
import { queryKeys } from '@/features/queryKeys';
import { serverUrlOf } from '@/repositories/preferences';
import { listSpeedServers } from '@/repositories/speedServers';
import { usePreferences } from '@/stores/preferences';

export function ServerChoice({ onChange }: { onChange(id: string | null): void }): ReactElement {
  const { t } = useTranslation(['engineering', 'common']);
  const preferences = usePreferences();
  const homeUrl = serverUrlOf(preferences);
  const list = useQuery({
    queryKey: queryKeys.speedServers(homeUrl),
    queryFn: ({ signal }) => listSpeedServers(homeUrl, signal),
  });
  const chosen = preferences.speedServerId;
  const servers = list.data ?? [];
  const unlisted = chosen !== null && !servers.some(({ id }) => id === chosen);
  return (
    <>
      <ChoiceField<string | null>
        label={t('test.server')}
        hint={t(unlisted && list.isSuccess ? 'test.serverGone' : 'test.serverHint')}
        value={chosen}
        choices={[
          { value: null, label: t('test.automatic') },
          ...servers.map(({ id, name, url }) => ({ value: id, label: name, hint: url })),
          ...(unlisted ? [{ value: chosen, label: chosen }] : []),
        ]}
        onChange={onChange}
      />
      {list.isError && (
        <Notice
          tone="caution"
          message={t('test.listFailed')}
          action={{ label: t('common:retry'), onPress: list.refetch, busy: list.isFetching }}
        />
      )}
    </>
  );
}
