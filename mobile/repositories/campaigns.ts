import type { CampaignDraft, PlannedCampaign } from '@gaugelark/core/records/campaign';
import type { Owner } from '@gaugelark/core/storage/layout';
import { callApi } from './api';
import { editPlan } from './workPlan';

export async function createCampaign(owner: Owner, body: CampaignDraft): Promise<PlannedCampaign> {
  const campaign = await callApi('createCampaign', { body }, { owner });
  await editPlan(owner, (plan) => ({
    ...plan,
    campaigns: [campaign, ...plan.campaigns.filter(({ id }) => id !== campaign.id)],
  }));
  return campaign;
}

export async function deleteCampaign(owner: Owner, id: string): Promise<void> {
  await callApi('deleteCampaign', { params: { id } }, { owner });
  await editPlan(owner, (plan) => ({
    ...plan,
    campaigns: plan.campaigns.filter((campaign) => campaign.id !== id),
    orders: plan.orders.filter(({ campaignId }) => campaignId !== id),
  }));
}
