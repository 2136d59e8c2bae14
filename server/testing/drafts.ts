import type { CampaignDraft } from '@gaugelark/core/records/campaign';
import type { WorkOrderDraft } from '@gaugelark/core/records/workOrder';

export function campaignDraft(changes: Partial<CampaignDraft> = {}): CampaignDraft {
  return {
    name: 'Spring survey',
    description: 'Coverage of the north district',
    startDate: '2030-03-01',
    endDate: '2030-05-31',
    sequence: { name: 'Pings', steps: [{ type: 'ping', durationS: 5, target: null }], loop: true },
    ...changes,
  };
}

export function orderDraft(
  campaignId: string,
  changes: Partial<WorkOrderDraft> = {},
): WorkOrderDraft {
  return {
    campaignId,
    title: 'Ring road',
    siteName: 'North depot',
    type: 'drive',
    assigneeId: null,
    dueDate: '2030-04-15',
    ...changes,
  };
}
