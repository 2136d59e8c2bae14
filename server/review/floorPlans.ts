import { sql } from 'kysely';
import type { Handler } from '../api/handler';
import { notFound, Refusal } from '../api/refusal';
import { inTurn } from '../database/inTurn';
import { charge, rowBytes } from '../organisations/storageLimit';
import { findHeld, isAnothers } from '../sync/held';

export const uploadFloorPlan: Handler<'uploadFloorPlan'> = (call) =>
  inTurn(call.db, call.caller.orgId, async (turn) => {
    const { orgId, userId } = call.caller;
    const sessionId = call.params.id;
    const session = (await findHeld(turn, orgId, 'session', [sessionId])).get(sessionId);
    const earlier = await turn
      .selectFrom('floorPlans')
      .select(['userId', sql<number>`octet_length(jpeg)`.as('size')])
      .where((eb) => eb.and({ orgId, sessionId }))
      .executeTakeFirst();
    if (isAnothers(session, userId) || isAnothers(earlier, userId)) {
      throw new Refusal(403, 'This session belongs to another member');
    }
    const jpeg = Buffer.from(call.body.jpegBase64, 'base64');
    await charge(turn, call, rowBytes(jpeg.length) - (earlier ? rowBytes(earlier.size) : 0));
    await turn
      .insertInto('floorPlans')
      .values({ orgId, sessionId, userId, jpeg })
      .onConflict((conflict) =>
        conflict
          .columns(['orgId', 'sessionId'])
          .doUpdateSet(({ ref }) => ({ jpeg: ref('excluded.jpeg') })),
      )
      .execute();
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
