import { isFinished } from '@gaugelark/core/enterprise/statusRules';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useMembership } from '@/features/signIn/membership';
import { SyncNotice } from '@/features/sync/SyncNotice';
import type { LocalOrder, LocalWork } from '@/repositories/workOrders';
import { ManagerLinks } from './ManagerLinks';
import { useWork } from './useWork';
import { orderRows, section, WorkList, type WorkRow } from './WorkList';
import { NoWorkYet, RefreshButton, WorkNotices } from './WorkView';

function campaignRows({ campaigns, orders }: LocalWork): WorkRow[] {
  const ordersOf = new Map<string, LocalOrder[]>(campaigns.map(({ id }) => [id, []]));
  for (const order of orders) ordersOf.get(order.campaignId)?.push(order);
  return campaigns.map((campaign) => ({
    kind: 'campaign',
    key: campaign.id,
    campaign,
    orders: ordersOf.get(campaign.id) ?? [],
  }));
}

/** An engineer comes for their orders, and a manager for the campaigns. */
function rowsOf(work: LocalWork, isManager: boolean, t: TFunction<'campaigns'>): WorkRow[] {
  const active = orderRows(work.orders.filter(({ status }) => !isFinished(status)));
  const finished = orderRows(work.orders.filter(({ status }) => isFinished(status)).reverse());
  const campaigns = campaignRows(work);
  const [first, second] = isManager
    ? [
        section(t('sections.campaigns'), campaigns, t('noCampaigns')),
        section(t('sections.orders'), active),
      ]
    : [
        section(t('sections.ownOrders'), active, t('noOwnOrders')),
        section(t('sections.campaigns'), campaigns),
      ];
  return [...first, ...second, ...section(t('sections.finished'), finished)];
}

export function CampaignsScreen(): ReactElement {
  const { t } = useTranslation('campaigns');
  const { member, orgName } = useMembership();
  const work = useWork();
  const isManager = member.role === 'manager';
  const create = (): void => router.navigate('/campaigns/new');
  return (
    <Screen
      scroll={!work.data}
      title={t('title')}
      subtitle={orgName}
      actions={<RefreshButton work={work} />}
      footer={isManager && <Button pill icon={Plus} label={t('form.title')} onPress={create} />}
    >
      {work.data ? (
        <WorkList rows={rowsOf(work.data, isManager, t)}>
          <WorkNotices work={work} />
          <SyncNotice />
          {isManager && <ManagerLinks />}
        </WorkList>
      ) : (
        <NoWorkYet work={work} />
      )}
    </Screen>
  );
}
