import type { SessionList, SessionOverview } from '@gaugelark/core/storage/sessionStore';
import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { SessionStatePill } from '@/features/sessions/SessionStatePill';
import { DestinationNote } from '@/features/signIn/DestinationNote';
import { useFormat } from '@/features/units/useFormat';
import { useSessionList } from './queries';

const PAGE = 20;

export function EarlierDrives(): ReactElement {
  const { t } = useTranslation('drive');
  return (
    <>
      <EmptyView icon={Car} title={t('intro.title')} message={t('intro.message')} />
      <DestinationNote />
      <QueryView query={useSessionList()}>{(list) => <DriveList list={list} />}</QueryView>
    </>
  );
}

function DriveList({ list }: { list: SessionList }): ReactElement {
  const { t } = useTranslation('drive');
  const [shown, setShown] = useState(PAGE);
  const drives = list.sessions.filter(({ session }) => session.kind === 'drive');
  const unreadCount = list.damagedCount + list.newerCount;
  return (
    <>
      {unreadCount > 0 && <Notice tone="caution" message={t('unread', { count: unreadCount })} />}
      {drives.length > 0 && <SectionTitle>{t('earlier')}</SectionTitle>}
      {drives.slice(0, shown).map((drive) => (
        <DriveRow key={drive.session.id} drive={drive} />
      ))}
      {drives.length > shown && (
        <Button variant="quiet" label={t('older')} onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
}

function DriveRow({ drive }: { drive: SessionOverview }): ReactElement {
  const { t } = useTranslation('drive');
  const format = useFormat();
  const { id, startedAt, distanceM, state } = drive.session;
  return (
    <Card
      testID="drive-row"
      className="flex-row items-center gap-2"
      onPress={() => router.navigate(`/drive/${id}`)}
    >
      <View className="flex-1">
        <Text variant="strong">{format.time(startedAt)}</Text>
        <Text tabular variant="caption" color="inkSoft">
          {t('row', { distance: format.distance(distanceM).text, count: drive.sampleCount })}
        </Text>
      </View>
      <SessionStatePill state={state} />
    </Card>
  );
}
