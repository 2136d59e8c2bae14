import type { Handler } from '../api/handler';
import { Refusal } from '../api/refusal';
import { inTurn } from '../database/inTurn';
import { findHeld, isAnothers } from './held';
import { writeRecords } from './write';

/** Leaves only the id, which turns away any copy that is still on its way. */
export const deleteResult: Handler<'deleteResult'> = ({ db, caller, params: { id } }) =>
  inTurn(db, caller.orgId, async (turn) => {
    const { orgId, userId } = caller;
    const held = await findHeld(turn, orgId, 'result', [id]);
    if (isAnothers(held.get(id), userId)) {
      throw new Refusal(403, 'This result belongs to another member');
    }
    const emptied = { revision: 0, parentId: null, atMs: 0, json: null };
    await writeRecords(turn, [{ orgId, kind: 'result', id, userId, ...emptied }]);
    return {};
  });
