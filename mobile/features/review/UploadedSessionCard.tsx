import type { UploadedSession } from '@gaugelark/core/api/review';
import { hasEnded } from '@gaugelark/core/sessions/sessionRecords';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/features/units/useFormat';
import type { SessionsQuery } from './queries';

export function UploadedSessionCard({ uploaded }: { uploaded: UploadedSession }): ReactElement {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { session, workOrderTitle, memberEmail, sampleCount: count } = uploaded;
  const facts = [
    format.time(session.startedAt),
    session.distanceM !== null && format.distance(session.distanceM).text,
    t(session.kind === 'inbuilding' ? 'points' : 'samples', { count }),
  ];
  return (
    <Card
      testID="session-row"
      className="gap-1"
      onPress={() => router.navigate(`/sessions/${session.id}`)}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong">{t(`kinds.${session.kind}`)}</Text>
        {!hasEnded(session) && <StatusPill tone="caution" label={t('incomplete')} />}
      </View>
      <Text numberOfLines={2}>{workOrderTitle ?? t('noOrder')}</Text>
      <Text variant="caption" color="inkSoft" numberOfLines={1}>
        {memberEmail}
      </Text>
      <Text tabular variant="caption" color="inkSoft">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}

export function OlderSessions({ query }: { query: SessionsQuery }): ReactElement | null {
  const { t } = useTranslation('review');
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="quiet"
      label={t(query.isFetchNextPageError ? 'olderFailed' : 'older')}
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
