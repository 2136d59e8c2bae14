import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Car from 'lucide-react-native/icons/car';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { writeDay } from '@/features/campaigns/days';
import { useMembership } from '@/features/signIn/membership';
import type { LocalOrder } from '@/repositories/workOrders';

const TYPE_ICONS = { drive: Car, inbuilding: Building };
const STATUS_TONES = {
  open: 'neutral',
  accepted: 'caution',
  in_progress: 'brand',
  completed: 'good',
  cancelled: 'danger',
} as const;

export function OrderStatus({
  order,
  testID,
}: {
  order: LocalOrder;
  testID?: string;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  return (
    <View className="flex-row flex-wrap gap-2">
      <StatusPill
        label={t(`statuses.${order.status}`)}
        tone={STATUS_TONES[order.status]}
        testID={testID}
      />
      {order.pending && <StatusPill label={t('pending')} />}
    </View>
  );
}

export function OrderCard({ order }: { order: LocalOrder }): ReactElement {
  const { t } = useTranslation('workOrders');
  const { member } = useMembership();
  const lines = [
    t('siteAndDue', { site: order.siteName, due: writeDay(order.dueDate) }),
    ...(member.role === 'manager' ? [order.assigneeEmail ?? t('unassigned')] : []),
  ];
  const status = [t(`statuses.${order.status}`), ...(order.pending ? [t('pending')] : [])];
  return (
    <Card
      testID="order-row"
      className="flex-row gap-3"
      label={[order.title, t(`types.${order.type}`), ...lines, ...status].join(', ')}
      onPress={() => router.navigate(`/work-orders/${order.id}`)}
    >
      <IconTile icon={TYPE_ICONS[order.type]} />
      <View className="flex-1 gap-2">
        <View className="gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {order.title}
          </Text>
          {lines.map((line, index) => (
            <Text key={index} variant="caption" color="inkSoft" numberOfLines={2}>
              {line}
            </Text>
          ))}
        </View>
        <OrderStatus order={order} />
      </View>
    </Card>
  );
}
