import type { PlannedCampaign } from '@gaugelark/core/records/campaign';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '@/components/ui/ActionDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactLine } from '@/components/ui/FactLine';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMembership } from '@/features/signIn/membership';
import { deleteCampaign } from '@/repositories/campaigns';
import { showToast } from '@/services/toast';
import { writeDay } from './days';
import { SequenceSummary } from './SequenceSummary';
import { useWork } from './useWork';
import { useWorkChange } from './useWorkChange';
import { orderRows, section, WorkList } from './WorkList';
import { MissingWork, WorkNotices } from './WorkView';

export function CampaignScreen(): ReactElement {
  const { t } = useTranslation('campaigns');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { member, orgName } = useMembership();
  const work = useWork();
  const removal = useWorkChange(deleteCampaign);
  const [asking, setAsking] = useState(false);
  const campaign = work.data?.campaigns.find((other) => other.id === id);
  const orders = work.data?.orders.filter(({ campaignId }) => campaignId === id) ?? [];
  const canManage = campaign !== undefined && member.role === 'manager';

  const addOrder = (): void => router.navigate(`/work-orders/new?campaignId=${id}`);
  const leave = (): void => {
    setAsking(false);
    showToast(t('remove.done'));
    router.dismissTo('/campaigns');
  };
  return (
    <Screen
      scroll={!campaign}
      title={t('detail.title')}
      subtitle={orgName}
      actions={
        canManage && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('remove.action')}
            onPress={() => setAsking(true)}
          />
        )
      }
      footer={canManage && <Button pill icon={Plus} label={t('newOrder')} onPress={addOrder} />}
    >
      {campaign ? (
        <WorkList rows={section(t('sections.orders'), orderRows(orders), t('noOrders'))}>
          <WorkNotices work={work} />
          <Facts campaign={campaign} />
        </WorkList>
      ) : (
        !asking && !removal.isSuccess && <MissingWork work={work} title={t('missing.campaign')} />
      )}
      <ActionDialog
        destructive
        action={removal}
        visible={asking}
        title={t('remove.title')}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        onConfirm={() => removal.mutate(id, { onSuccess: leave })}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}

function Facts({ campaign }: { campaign: PlannedCampaign }): ReactElement {
  const { t } = useTranslation('campaigns');
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="title" className="pb-1">
        {campaign.name}
      </Text>
      {campaign.description !== '' && (
        <Text color="inkSoft" className="pb-2">
          {campaign.description}
        </Text>
      )}
      <FactLine label={t('form.startDate')} value={writeDay(campaign.startDate)} />
      <FactLine label={t('form.endDate')} value={writeDay(campaign.endDate)} />
      <SequenceSummary sequence={campaign.sequence} />
    </Card>
  );
}
