import { hasEnded } from '@gaugelark/core/sessions/sessionRecords';
import type { SessionList, SessionOverview } from '@gaugelark/core/storage/sessionStore';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldNote } from '@/components/ui/FieldNote';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { queryKeys } from '@/features/queryKeys';
import { useFormat } from '@/features/units/useFormat';
import { listSignalRecordings } from '@/repositories/signalRecordings';

const PAGE = 10;

export function EarlierRecordings(): ReactElement {
  const { t } = useTranslation('engineering');
  const query = useQuery({ queryKey: queryKeys.signalRecordings, queryFn: listSignalRecordings });
  return (
    <>
      <SectionTitle>{t('earlier.title')}</SectionTitle>
      <QueryView query={query}>{(list) => <RecordingList list={list} />}</QueryView>
    </>
  );
}

function RecordingList({ list }: { list: SessionList }): ReactElement {
  const { t } = useTranslation('engineering');
  const [limit, setLimit] = useState(PAGE);
  const ended = list.sessions.filter(({ session }) => hasEnded(session));
  const count = list.damagedCount + list.newerCount;
  return (
    <>
      {count > 0 && <Notice tone="caution" message={t('earlier.unread', { count })} />}
      {ended.length === 0 && <FieldNote hint={t('earlier.none')} />}
      {ended.slice(0, limit).map((overview) => (
        <RecordingRow key={overview.session.id} {...overview} />
      ))}
      {ended.length > limit && (
        <Button variant="quiet" label={t('earlier.older')} onPress={() => setLimit(limit + PAGE)} />
      )}
    </>
  );
}

function RecordingRow({ session, sampleCount }: SessionOverview): ReactElement {
  const format = useFormat();
  const { t } = useTranslation('engineering');
  return (
    <Card
      testID="recording-row"
      className="flex-row flex-wrap items-baseline justify-between gap-x-4"
      onPress={() => router.navigate(`/engineering/${session.id}`)}
    >
      <Text variant="strong">{format.time(session.startedAt)}</Text>
      <Text tabular variant="caption" color="inkSoft">
        {t('earlier.samples', { count: sampleCount })}
      </Text>
    </Card>
  );
}
