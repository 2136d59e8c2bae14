import type { PlannedCampaign } from '@gaugelark/core/records/campaign';
import { router } from 'expo-router';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { List } from '@/components/ui/List';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { OrderCard } from '@/features/workOrders/OrderCard';
import type { LocalOrder } from '@/repositories/workOrders';
import { writeDay } from './days';

interface CampaignRow {
  campaign: PlannedCampaign;
  orders: LocalOrder[];
}

export type WorkRow = { key: string } & (
  | { kind: 'title' | 'note'; text: string }
  | { kind: 'order'; order: LocalOrder }
  | ({ kind: 'campaign' } & CampaignRow)
);

export function orderRows(orders: LocalOrder[]): WorkRow[] {
  return orders.map((order) => ({ kind: 'order', key: order.id, order }));
}

/** A titled run of rows. Without rows it says `whenEmpty`, or is left out. */
export function section(title: string, rows: WorkRow[], whenEmpty?: string): WorkRow[] {
  const heading: WorkRow = { kind: 'title', key: `title ${title}`, text: title };
  if (rows.length > 0) return [heading, ...rows];
  return whenEmpty ? [heading, { kind: 'note', key: `note ${title}`, text: whenEmpty }] : [];
}

function Row({ item }: { item: WorkRow }): ReactElement {
  if (item.kind === 'order') return <OrderCard order={item.order} />;
  if (item.kind === 'campaign')
    return <CampaignCard campaign={item.campaign} orders={item.orders} />;
  if (item.kind === 'title') return <SectionTitle>{item.text}</SectionTitle>;
  return (
    <Card>
      <Text color="inkSoft">{item.text}</Text>
    </Card>
  );
}

/** Campaigns and orders in sections. The children scroll above them. */
export function WorkList({ rows, children }: PropsWithChildren<{ rows: WorkRow[] }>): ReactElement {
  return (
    <List
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => <Row item={item} />}
      ListHeaderComponent={<View className="gap-gap pb-2">{children}</View>}
    />
  );
}

function CampaignCard({ campaign, orders }: CampaignRow): ReactElement {
  const { t } = useTranslation('campaigns');
  const dates = t('dates', {
    start: writeDay(campaign.startDate),
    end: writeDay(campaign.endDate),
  });
  const wanted = orders.filter(({ status }) => status !== 'cancelled');
  const done = wanted.filter(({ status }) => status === 'completed').length;
  const progress = t('progress', { done, count: wanted.length });
  return (
    <Card
      testID="campaign-row"
      className="flex-row gap-3"
      label={[campaign.name, dates, progress].join(', ')}
      onPress={() => router.navigate(`/campaigns/${campaign.id}`)}
    >
      <IconTile icon={FolderKanban} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {campaign.name}
        </Text>
        <Text variant="caption" color="inkSoft">
          {dates}
        </Text>
        <Text variant="caption" color="inkSoft">
          {progress}
        </Text>
      </View>
    </Card>
  );
}
