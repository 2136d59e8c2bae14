import type { CallInput, EndpointName } from '@gaugelark/core/api/calls';
import { freshEmail, type TestOrganisation } from './backend';
import { campaignDraft, orderDraft } from './drafts';
import { entryOf, jpegOf, SYNC_KINDS } from './entries';

/** Gives the engineer some records, and an input for every endpoint that aims at their things. */
export async function validCalls({ engineer, campaign, order }: TestOrganisation) {
  const session = entryOf('session', { workOrderId: order.id });
  const params = { id: session.record.id };
  const result = entryOf('result', { sessionId: params.id });
  await engineer.send(session, result, entryOf('sample', { sessionId: params.id }));
  await engineer.call('uploadFloorPlan', { params, body: jpegOf() });
  const calls: { [Name in EndpointName]: CallInput<Name> } = {
    requestCode: { body: { email: freshEmail() } },
    verifyCode: { body: { email: engineer.email, code: '000000' } },
    signOut: {},
    whoAmI: {},
    listMembers: {},
    addMember: { body: { email: freshEmail(), role: 'engineer' } },
    removeMember: { params: { id: engineer.userId } },
    listCampaigns: {},
    createCampaign: { body: campaignDraft() },
    deleteCampaign: { params: { id: campaign.id } },
    listWorkOrders: {},
    createWorkOrder: { body: orderDraft(campaign.id) },
    assignWorkOrder: { params: { id: order.id }, body: { assigneeId: null } },
    moveWorkOrder: { params: { id: order.id }, body: { status: 'accepted' } },
    sync: { body: { records: SYNC_KINDS.map((kind) => entryOf(kind)) } },
    deleteResult: { params: { id: result.record.id } },
    uploadFloorPlan: { params, body: jpegOf(Buffer.from('another plan')) },
    readFloorPlan: { params },
    listSessions: { query: { workOrderId: order.id } },
    readSession: { params },
    listSamples: { params, query: { after: '0.a' } },
    feedbackSummary: {},
  };
  return calls;
}
