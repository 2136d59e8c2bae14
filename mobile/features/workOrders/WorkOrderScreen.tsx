import { isFinished } from '@gaugelark/core/enterprise/statusRules';
import type { PlannedCampaign } from '@gaugelark/core/records/campaign';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FactLine } from '@/components/ui/FactLine';
import { FieldNote } from '@/components/ui/FieldNote';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { writeDay } from '@/features/campaigns/days';
import { SequenceSummary } from '@/features/campaigns/SequenceSummary';
import { useWork } from '@/features/campaigns/useWork';
import { MissingWork, RefreshButton, WorkNotices } from '@/features/campaigns/WorkView';
import { OrderSessions } from '@/features/review/OrderSessions';
import { useUploadedSessions } from '@/features/review/queries';
import { useMembership } from '@/features/signIn/membership';
import type { LocalOrder } from '@/repositories/workOrders';
import { AssigneeActions } from './AssigneeActions';
import { ManagerActions } from './ManagerActions';
import { OrderStatus } from './OrderCard';

export function WorkOrderScreen(): ReactElement {
  const { t } = useTranslation('workOrders');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { member } = useMembership();
  const work = useWork();
  const sessions = useUploadedSessions(id);
  const refresh = async (): Promise<void> => {
    await Promise.all([work.refresh(), sessions.refetch()]);
  };
  const order = work.data?.orders.find((other) => other.id === id);
  const campaign = work.data?.campaigns.find((other) => other.id === order?.campaignId);
  return (
    <Screen
      title={t('title')}
      subtitle={campaign?.name}
      actions={<RefreshButton work={{ ...work, refresh }} />}
      footer={order?.assigneeId === member.userId && <AssigneeActions order={order} />}
    >
      {order ? (
        <>
          <WorkNotices work={work} />
          <Facts order={order} campaign={campaign} />
          {member.role === 'manager' && !isFinished(order.status) && (
            <ManagerActions order={order} />
          )}
          <OrderSessions query={sessions} />
        </>
      ) : (
        <MissingWork work={work} title={t('missing')} />
      )}
    </Screen>
  );
}

function Facts({
  order,
  campaign,
}: {
  order: LocalOrder;
  campaign?: PlannedCampaign;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  return (
    <Card>
      <View className="gap-2 pb-2">
        <Text role="heading" aria-level={2} variant="title">
          {order.title}
        </Text>
        <OrderStatus order={order} testID="order-status" />
        {order.pending && <FieldNote hint={t('pendingHint')} />}
      </View>
      <FactLine label={t('site')} value={order.siteName} />
      <FactLine label={t('type')} value={t(`types.${order.type}`)} />
      <FactLine label={t('dueDate')} value={writeDay(order.dueDate)} />
      <FactLine
        label={t('assignee')}
        value={order.assigneeEmail}
        missing={t('unassigned')}
        testID="order-assignee"
      />
      {campaign && order.type === 'drive' && <SequenceSummary sequence={campaign.sequence} />}
    </Card>
  );
}
