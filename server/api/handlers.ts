import type { EndpointName } from '@gaugelark/core/api/calls';
import { addMember, listMembers, removeMember } from '../organisations/members';
import { createCampaign, deleteCampaign, listCampaigns } from '../planning/campaigns';
import {
  assignWorkOrder,
  createWorkOrder,
  listWorkOrders,
  moveWorkOrder,
} from '../planning/workOrders';
import { feedbackSummary } from '../review/feedbackSummary';
import { readFloorPlan, uploadFloorPlan } from '../review/floorPlans';
import { listSamples, listSessions, readSession } from '../review/sessions';
import { requestCode, verifyCode } from '../signIn/codes';
import { signOut, whoAmI } from '../signIn/account';
import { deleteResult } from '../sync/deleteResult';
import { sync } from '../sync/sync';
import type { Handler } from './handler';

export const HANDLERS: { [Name in EndpointName]: Handler<Name> } = {
  requestCode,
  verifyCode,
  signOut,
  whoAmI,
  listMembers,
  addMember,
  removeMember,
  listCampaigns,
  createCampaign,
  deleteCampaign,
  listWorkOrders,
  createWorkOrder,
  assignWorkOrder,
  moveWorkOrder,
  sync,
  deleteResult,
  uploadFloorPlan,
  readFloorPlan,
  listSessions,
  readSession,
  listSamples,
  feedbackSummary,
};
