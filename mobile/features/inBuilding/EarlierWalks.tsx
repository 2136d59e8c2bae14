import { hasEnded } from '@gaugelark/core/sessions/sessionRecords';
import type { SessionOverview } from '@gaugelark/core/storage/sessionStore';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { SessionStatePill } from '@/features/sessions/SessionStatePill';
import { useFormat } from '@/features/units/useFormat';
import { useBuildingOrder } from './queries';

const PAGE = 20;

interface EarlierWalksProps {
  walks: SessionOverview[];
  /** Sessions of any kind that could not be read. */
  unreadCount: number;
}

export function EarlierWalks({ walks, unreadCount: count }: EarlierWalksProps): ReactElement {
  const { t } = useTranslation(['inBuilding', 'drive']);
  const [shown, setShown] = useState(PAGE);
  return (
    <>
      {count > 0 && <Notice tone="caution" message={t('drive:unread', { count })} />}
      {walks.length > 0 && <SectionTitle>{t('earlier.title')}</SectionTitle>}
      {walks.slice(0, shown).map((walk) => (
        <WalkRow key={walk.session.id} walk={walk} />
      ))}
      {walks.length > shown && (
        <Button variant="quiet" label={t('earlier.more')} onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
}

function WalkRow({ walk: { session, sampleCount } }: { walk: SessionOverview }): ReactElement {
  const { t } = useTranslation('inBuilding');
  const format = useFormat();
  const order = useBuildingOrder(session.workOrderId).data;
  const ended = hasEnded(session);
  const path = ended ? `/${session.id}` : `?workOrderId=${session.workOrderId ?? ''}`;
  return (
    <Card
      testID="walk-row"
      className="flex-row items-center gap-2"
      onPress={() => router.push(`/in-building${path}`)}
    >
      <View className="flex-1">
        <Text variant="strong">{format.time(session.startedAt)}</Text>
        <Text tabular variant="caption" color="inkSoft" numberOfLines={2}>
          {[t('points', { count: sampleCount }), order?.title].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {ended ? (
        <SessionStatePill state={session.state} />
      ) : (
        <StatusPill tone="caution" label={t('earlier.open')} />
      )}
    </Card>
  );
}
