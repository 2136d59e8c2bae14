import { z } from 'zod';
import { campaignDraftSchema, plannedCampaignSchema } from '../records/campaign';
import { idSchema } from '../records/fields';
import { memberDraftSchema, memberSchema } from '../records/member';
import { rfSampleSchema } from '../records/rfSample';
import { workOrderDraftSchema, workOrderSchema } from '../records/workOrder';
import {
  feedbackSummarySchema,
  floorPlanSchema,
  pageOf,
  pageQuerySchema,
  sessionDetailSchema,
  uploadedSessionSchema,
} from './review';
import {
  accountSchema,
  codeDeliverySchema,
  codeRequestSchema,
  codeVerificationSchema,
  signedInSchema,
} from './signIn';
import { syncReplySchema, syncRequestSchema } from './sync';

export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** A manager is a member too. */
  access: 'anyone' | 'member' | 'manager';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The JSON of a 200, which is the only status of success. */
  reply: z.ZodType;
}

/** The message of a 401. */
export const SIGN_IN_AGAIN = 'Sign in to continue';

/** The JSON of every other status. */
export const errorReplySchema = z.object({ message: z.string() });

const params = z.object({ id: idSchema });
const nothing = z.object({});

/** The enterprise API. The server's routes, OpenAPI and the app's client all derive from it. */
export const ENDPOINTS = {
  requestCode: {
    summary: 'Send a sign-in code. The reply is the same for an address that is not a member',
    method: 'POST',
    path: '/auth/otp/request',
    access: 'anyone',
    body: codeRequestSchema,
    reply: codeDeliverySchema,
  },
  verifyCode: {
    summary: 'Exchange a code for a token. A wrong or expired code is a 400',
    method: 'POST',
    path: '/auth/otp/verify',
    access: 'anyone',
    body: codeVerificationSchema,
    reply: signedInSchema,
  },
  signOut: {
    summary: 'End the token that makes this call',
    method: 'POST',
    path: '/auth/sign-out',
    access: 'member',
    reply: nothing,
  },
  whoAmI: {
    summary: "The token's member and organisation",
    method: 'GET',
    path: '/auth/me',
    access: 'member',
    reply: accountSchema,
  },
  listMembers: {
    summary: "The organisation's members, by address",
    method: 'GET',
    path: '/members',
    access: 'manager',
    reply: z.array(memberSchema),
  },
  addMember: {
    summary: 'Add a member. One who was removed comes back with the same id',
    method: 'POST',
    path: '/members',
    access: 'manager',
    body: memberDraftSchema,
    reply: memberSchema,
  },
  removeMember: {
    summary:
      'Remove a member and end their tokens. Their records stay, and so does the last manager',
    method: 'DELETE',
    path: '/members/:id',
    access: 'manager',
    params,
    reply: nothing,
  },
  listCampaigns: {
    summary: 'Campaigns, newest first: all for a manager, those with their orders for an engineer',
    method: 'GET',
    path: '/campaigns',
    access: 'member',
    reply: z.array(plannedCampaignSchema),
  },
  createCampaign: {
    summary: 'Create a campaign with its test sequence. Safe to repeat with the same id',
    method: 'POST',
    path: '/campaigns',
    access: 'manager',
    body: campaignDraftSchema,
    reply: plannedCampaignSchema,
  },
  deleteCampaign: {
    summary: 'Delete a campaign and its orders, unless one is in progress. Measurements stay',
    method: 'DELETE',
    path: '/campaigns/:id',
    access: 'manager',
    params,
    reply: nothing,
  },
  listWorkOrders: {
    summary: 'Work orders, soonest due first: all for a manager, their own for an engineer',
    method: 'GET',
    path: '/work-orders',
    access: 'member',
    reply: z.array(workOrderSchema),
  },
  createWorkOrder: {
    summary: 'Create an open work order. Safe to repeat with the same id',
    method: 'POST',
    path: '/work-orders',
    access: 'manager',
    body: workOrderDraftSchema,
    reply: workOrderSchema,
  },
  assignWorkOrder: {
    summary: 'Give an unfinished order to a member, or to nobody. Its status stays',
    method: 'PATCH',
    path: '/work-orders/:id/assignee',
    access: 'manager',
    params,
    body: workOrderSchema.pick({ assigneeId: true }),
    reply: workOrderSchema,
  },
  moveWorkOrder: {
    summary: 'Move an order one status on, or cancel it. Safe to repeat',
    method: 'PATCH',
    path: '/work-orders/:id/status',
    access: 'member',
    params,
    body: workOrderSchema.pick({ status: true }),
    reply: workOrderSchema,
  },
  sync: {
    summary: 'Store a batch of records, which may come in any order. Safe to repeat',
    method: 'POST',
    path: '/sync',
    access: 'member',
    body: syncRequestSchema,
    reply: syncReplySchema,
  },
  deleteResult: {
    summary: "Delete the caller's result for good, even one that has not arrived. Safe to repeat",
    method: 'DELETE',
    path: '/results/:id',
    access: 'member',
    params,
    reply: nothing,
  },
  uploadFloorPlan: {
    summary: "Store the floor plan of the caller's session, before or after the session itself",
    method: 'PUT',
    path: '/sessions/:id/floor-plan',
    access: 'member',
    params,
    body: floorPlanSchema,
    reply: nothing,
  },
  readFloorPlan: {
    summary: "A session's floor plan",
    method: 'GET',
    path: '/sessions/:id/floor-plan',
    access: 'member',
    params,
    reply: floorPlanSchema,
  },
  listSessions: {
    summary: 'Sessions, newest first: all for a manager, their own for an engineer',
    method: 'GET',
    path: '/sessions',
    access: 'member',
    query: pageQuerySchema.extend({ workOrderId: idSchema.optional() }),
    reply: pageOf(uploadedSessionSchema),
  },
  readSession: {
    summary: 'A session with its steps, results and automatic events',
    method: 'GET',
    path: '/sessions/:id',
    access: 'member',
    params,
    reply: sessionDetailSchema,
  },
  listSamples: {
    summary: "A session's samples, oldest first",
    method: 'GET',
    path: '/sessions/:id/samples',
    access: 'member',
    params,
    query: pageQuerySchema,
    reply: pageOf(rfSampleSchema),
  },
  feedbackSummary: {
    summary: "Counts of the organisation's problem reports and automatic events",
    method: 'GET',
    path: '/feedback/summary',
    access: 'manager',
    reply: feedbackSummarySchema,
  },
} as const satisfies Record<string, Endpoint>;
