import type { Handler } from '../api/handler';
import { notFound, Refusal } from '../api/refusal';
import { inTurn } from '../database/inTurn';
import { findHeld, isAnothers } from '../sync/held';

const notYours = (): Refusal => new Refusal(403, 'This session belongs to another member');

export const uploadFloorPlan: Handler<'uploadFloorPlan'> = ({ db, caller, params, body }) =>
  inTurn(db, caller.orgId, async (turn) => {
    const { orgId, userId } = caller;
    const sessions = await findHeld(turn, orgId, 'session', [params.id]);
    if (isAnothers(sessions.get(params.id), userId)) throw notYours();
    await turn
      .insertInto('floorPlans')
      .values({ orgId, sessionId: params.id, userId, jpeg: Buffer.from(body.jpegBase64, 'base64') })
      .onConflict((conflict) =>
        conflict
          .columns(['orgId', 'sessionId'])
          .doUpdateSet(({ ref }) => ({ jpeg: ref('excluded.jpeg') }))
          .where('floorPlans.userId', '=', userId),
      )
      .returning('sessionId')
      .executeTakeFirstOrThrow(notYours);
    return {};
  });

/** Open to the whole organisation, since a work order's next assignee is given its address. */
export const readFloorPlan: Handler<'readFloorPlan'> = async ({ db, caller, params }) => {
  const { jpeg } = await db
    .selectFrom('floorPlans')
    .select('jpeg')
    .where('orgId', '=', caller.orgId)
    .where('sessionId', '=', params.id)
    .executeTakeFirstOrThrow(notFound('floor plan'));
  return { jpegBase64: jpeg.toString('base64') };
};
