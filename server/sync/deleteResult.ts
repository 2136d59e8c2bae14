import type { Handler } from '../api/handler';
import { Refusal } from '../api/refusal';
import { inTurn } from '../database/inTurn';
import { charge, rowBytes } from '../organisations/storageLimit';
import { findHeld, isAnothers } from './held';
import { writeRecords } from './write';

/** Leaves only the id, which turns away any copy that is still on its way. */
export const deleteResult: Handler<'deleteResult'> = (call) =>
  inTurn(call.db, call.caller.orgId, async (turn) => {
    const { orgId, userId } = call.caller;
    const { id } = call.params;
    const held = (await findHeld(turn, orgId, 'result', [id])).get(id);
    if (isAnothers(held, userId)) {
      throw new Refusal(403, 'This result belongs to another member');
    }
    await charge(turn, call, rowBytes(null) - (held?.bytes ?? 0));
    const emptied = { revision: 0, parentId: null, atMs: 0, json: null };
    await writeRecords(turn, [{ orgId, kind: 'result', id, userId, ...emptied }]);
    return {};
  });
