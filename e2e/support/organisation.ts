import type { ServerProcess } from '../../server/testing/command';
import { setUpOrganisation } from '../../server/testing/organisation';

export {
  ENGINEER_EMAIL,
  MANAGER_EMAIL,
  readCode,
  signInByApi,
} from '../../server/testing/organisation';

/**
 * A new organisation on a `--local` server:
 *
 *     const org = await createOrganisation(server);
 *     const engineer = await org.addMember();
 *     await org.addOrder({ assigneeId: engineer.userId, type: 'inbuilding' });
 *     const code = await readCode(server, engineer.email, () => sendButton.click());
 *     const { items } = await org.manager.call('listSessions', { query: {} });
 */
export function createOrganisation(
  server: ServerProcess,
  details?: { name?: string; managerEmail?: string },
) {
  return setUpOrganisation(server, details, { built: true });
}
