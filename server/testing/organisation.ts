import { setTimeout } from 'node:timers/promises';
import type { CampaignDraft } from '@gaugelark/core/records/campaign';
import type { Member } from '@gaugelark/core/records/member';
import type { WorkOrderDraft } from '@gaugelark/core/records/workOrder';
import { apiClient } from './apiClient';
import { runCommand, type CommandOptions, type ServerProcess } from './command';
import { campaignDraft, orderDraft } from './drafts';

type LocalServer = Pick<ServerProcess, 'url' | 'dataDir' | 'output'>;

export const MANAGER_EMAIL = 'manager@example.com';
export const ENGINEER_EMAIL = 'engineer@example.com';

/** Runs `request`, and gives the code that it makes a `--local` server print. */
export async function readCode(
  server: LocalServer,
  email: string,
  request: () => Promise<unknown>,
) {
  const codes = () => server.output().split(`Sign-in code for ${email}: `).slice(1);
  const seen = codes().length;
  await request();
  for (let tries = 0; tries < 2000; tries++) {
    const printed = codes()[seen];
    if (printed && printed.length >= 6) return printed.slice(0, 6);
    await setTimeout(10);
  }
  throw new Error(`No code was printed for ${email}:\n${server.output()}`);
}

/** Signs in through the API, and gives the member with a client that bears their token. */
export async function signInByApi(server: LocalServer, email: string) {
  const { call } = apiClient(server.url);
  const code = await readCode(server, email, () => call('requestCode', { body: { email } }));
  const { token, member } = await call('verifyCode', { body: { email, code } });
  return { token, member, ...apiClient(server.url, token) };
}

/** Runs `gaugelark org create` for a `--local` server, and signs its manager in. */
export async function setUpOrganisation(
  server: LocalServer,
  { name = 'Northwind Mobile', managerEmail = MANAGER_EMAIL } = {},
  options?: CommandOptions,
) {
  const flags = ['--name', name, '--manager', managerEmail, '--data', server.dataDir];
  const { code, stderr } = await runCommand(['org', 'create', ...flags], options);
  if (code !== 0) throw new Error(stderr);
  const manager = await signInByApi(server, managerEmail);
  const addCampaign = (changes?: Partial<CampaignDraft>) =>
    manager.call('createCampaign', { body: campaignDraft(changes) });
  return {
    manager,
    addCampaign,
    addMember: (email = ENGINEER_EMAIL, role: Member['role'] = 'engineer') =>
      manager.call('addMember', { body: { email, role } }),
    /** In a new campaign, unless `changes` names one. */
    async addOrder(changes: Partial<WorkOrderDraft> = {}) {
      const campaignId = changes.campaignId ?? (await addCampaign()).id;
      return manager.call('createWorkOrder', { body: orderDraft(campaignId, changes) });
    },
  };
}
