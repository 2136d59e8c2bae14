import type { CallInput, CallReply, EndpointName } from '../api/calls';
import { isFinished, moveRefusal } from '../enterprise/statusRules';
import type { Member } from '../records/member';
import { refuse, STAND_IN_CODE, STAND_IN_ORG, type EnterpriseData } from './enterpriseData';

export type StandInHandlers = {
  [Name in EndpointName]: (
    data: EnterpriseData,
    call: CallInput<Name> & { caller: Member; token: string },
  ) => CallReply<Name>;
};

const memberOf = ({ members }: EnterpriseData, id: string) =>
  members.find(({ userId }) => userId === id) ?? refuse(404, 'There is no such member');
const campaignOf = ({ campaigns }: EnterpriseData, id: string) =>
  campaigns.find((campaign) => campaign.id === id) ?? refuse(404, 'There is no such campaign');
const orderOf = ({ orders }: EnterpriseData, id: string) =>
  orders.find((order) => order.id === id) ?? refuse(404, 'There is no such work order');
const ordersFor = ({ orders }: EnterpriseData, { role, userId }: Member) =>
  orders.filter(({ assigneeId }) => role === 'manager' || assigneeId === userId);
const assignment = (data: EnterpriseData, assigneeId: string | null) => ({
  assigneeId,
  assigneeEmail: assigneeId && memberOf(data, assigneeId).email,
});

/** Adds the item, or gives the one with its id if that was made from the same draft. */
function addOnce<Item extends { id: string }>(list: Item[], item: Item, fixed: object = {}): Item {
  const held = list.find(({ id }) => id === item.id);
  if (!held) list.unshift(item);
  else if (JSON.stringify({ ...held, ...fixed }) !== JSON.stringify(item)) {
    refuse(409, 'This was already created, with other details');
  }
  return held ?? item;
}

/** Sign-in, members, campaigns and work orders. */
export const PLANNING = {
  requestCode(data, { body }) {
    data.codesSent.add(body.email);
    return { delivery: 'email' };
  },
  verifyCode(data, { body }) {
    const member = data.members.find(({ email }) => email === body.email);
    if (!member || body.code !== STAND_IN_CODE || !data.codesSent.delete(body.email)) {
      refuse(400, 'That code is wrong or has expired');
    }
    return { token: data.admit(member), member, orgName: STAND_IN_ORG.name };
  },
  signOut(data, { token }) {
    data.tokens.delete(token);
    return {};
  },
  whoAmI: (_data, { caller }) => ({ member: caller, orgName: STAND_IN_ORG.name }),

  listMembers: ({ members }) => [...members].sort((a, b) => a.email.localeCompare(b.email)),
  addMember(data, { body, caller }) {
    const isSame = ({ email }: Member) => email === body.email;
    if (data.members.some(isSame)) refuse(409, `${body.email} is already a member`);
    const userId = data.removedMembers.find(isSame)?.userId ?? data.newId();
    data.members.push({ ...body, userId, orgId: caller.orgId });
    return memberOf(data, userId);
  },
  removeMember(data, { params }) {
    const member = memberOf(data, params.id);
    const others = data.members.filter((other) => other !== member);
    if (!others.some(({ role }) => role === 'manager')) {
      refuse(409, 'The last manager cannot be removed');
    }
    data.members = others;
    data.removedMembers.push(member);
    for (const [token, userId] of data.tokens) if (userId === params.id) data.tokens.delete(token);
    return {};
  },

  listCampaigns: (data, { caller }) =>
    data.campaigns.filter(
      ({ id }) =>
        caller.role === 'manager' ||
        ordersFor(data, caller).some(({ campaignId }) => campaignId === id),
    ),
  createCampaign(data, { body: { id = data.newId(), ...draft }, caller }) {
    const sequence = { ...draft.sequence, id };
    const made = { id, orgId: caller.orgId, createdBy: caller.userId, sequenceId: id, sequence };
    return addOnce(data.campaigns, { ...draft, ...made });
  },
  deleteCampaign(data, { params }) {
    const campaign = campaignOf(data, params.id);
    const orders = data.orders.filter(({ campaignId }) => campaignId === params.id);
    const running = orders.find(({ status }) => status === 'in_progress');
    if (running) refuse(409, `The work order "${running.title}" is in progress`);
    data.campaigns = data.campaigns.filter((other) => other !== campaign);
    data.orders = data.orders.filter((order) => !orders.includes(order));
    return {};
  },

  listWorkOrders: (data, { caller }) =>
    ordersFor(data, caller).sort((a, b) => a.dueDate.localeCompare(b.dueDate)),
  createWorkOrder(data, { body: { id = data.newId(), ...draft } }) {
    campaignOf(data, draft.campaignId);
    const fresh = { status: 'open', floorPlanUri: null } as const;
    const order = { ...draft, ...assignment(data, draft.assigneeId), id, ...fresh };
    return addOnce(data.orders, order, fresh);
  },
  assignWorkOrder(data, { params, body }) {
    const order = orderOf(data, params.id);
    if (isFinished(order.status)) {
      refuse(409, `This work order is ${order.status}, so it cannot be assigned`);
    }
    return Object.assign(order, assignment(data, body.assigneeId));
  },
  moveWorkOrder(data, { params, body, caller }) {
    const order = orderOf(data, params.id);
    const refusal = moveRefusal(order, body.status, caller);
    return refusal ? refuse(refusal.status, refusal.message) : Object.assign(order, body);
  },
} satisfies Partial<StandInHandlers>;
