import {
  SAMPLES_PER_PAGE,
  SESSIONS_PER_PAGE,
  type UploadedSession,
} from '@gaugelark/core/api/review';
import type { SyncKind } from '@gaugelark/core/api/sync';
import type { Member } from '@gaugelark/core/records/member';
import { sql, type InferResult } from 'kysely';
import type { Handler } from '../api/handler';
import { notFound, Refusal } from '../api/refusal';
import type { Database } from '../database/tables';
import { findHeld } from '../sync/held';
import { beyond, toPage } from './paging';

const SAMPLE_COUNT = sql<number>`(
  select cast(count(*) as integer) from records s
  where s.org_id = r.org_id and s.kind = 'sample' and s.parent_id = r.id and s.user_id = r.user_id
)`;

function sessionsOf(db: Database, orgId: string) {
  return db
    .selectFrom('records as r')
    .innerJoin('members', 'members.userId', 'r.userId')
    .leftJoin('workOrders as o', (join) =>
      join.onRef('o.id', '=', 'r.parentId').onRef('o.orgId', '=', 'r.orgId'),
    )
    .leftJoin('floorPlans as p', (join) =>
      join.onRef('p.orgId', '=', 'r.orgId').onRef('p.sessionId', '=', 'r.id'),
    )
    .select(['r.id', 'r.atMs', 'r.json', 'r.userId', 'email', 'title', 'p.sessionId as planId'])
    .select(SAMPLE_COUNT.as('sampleCount'))
    .$narrowType<{ json: string }>()
    .where('r.orgId', '=', orgId)
    .where('r.kind', '=', sql.lit('session' as const));
}

function toUploadedSession(row: InferResult<ReturnType<typeof sessionsOf>>[0]): UploadedSession {
  return {
    session: JSON.parse(row.json),
    memberId: row.userId,
    memberEmail: row.email,
    workOrderTitle: row.title,
    sampleCount: row.sampleCount,
    hasFloorPlan: row.planId !== null,
  };
}

/** Gives the query for a session's records of one kind, if the caller may see the session. */
async function openSession(db: Database, caller: Member, id: string) {
  const session = (await findHeld(db, caller.orgId, 'session', [id])).get(id);
  if (!session) throw notFound('session')();
  if (caller.role !== 'manager' && session.userId !== caller.userId) {
    throw new Refusal(403, "Only a manager can see another member's session");
  }
  return (kind: SyncKind) =>
    db
      .selectFrom('records as r')
      .select(['id', 'atMs', 'json'])
      .$narrowType<{ json: string }>()
      // Another member's record can name this session before it has arrived.
      .where((eb) => eb.and({ orgId: caller.orgId, kind, parentId: id, userId: session.userId }))
      .orderBy('atMs')
      .orderBy('id');
}

export const listSessions: Handler<'listSessions'> = async ({ db, caller, query }) => {
  let sessions = sessionsOf(db, caller.orgId).where(beyond(query.after, '<'));
  if (caller.role !== 'manager') sessions = sessions.where('r.userId', '=', caller.userId);
  if (query.workOrderId) sessions = sessions.where('r.parentId', '=', query.workOrderId);
  const rows = await sessions
    .orderBy('r.atMs', 'desc')
    .orderBy('r.id', 'desc')
    .limit(SESSIONS_PER_PAGE + 1)
    .execute();
  return toPage(rows, SESSIONS_PER_PAGE, toUploadedSession);
};

export const readSession: Handler<'readSession'> = async ({ db, caller, params }) => {
  const partsOf = await openSession(db, caller, params.id);
  const read = async <Part>(kind: SyncKind): Promise<Part[]> =>
    (await partsOf(kind).execute()).map(({ json }) => JSON.parse(json));
  const row = await sessionsOf(db, caller.orgId)
    .where('r.id', '=', params.id)
    .executeTakeFirstOrThrow();
  return {
    ...toUploadedSession(row),
    steps: await read('step'),
    results: await read('result'),
    events: await read('feedback'),
  };
};

export const listSamples: Handler<'listSamples'> = async ({ db, caller, params, query }) => {
  const partsOf = await openSession(db, caller, params.id);
  const rows = await partsOf('sample')
    .where(beyond(query.after, '>'))
    .limit(SAMPLES_PER_PAGE + 1)
    .execute();
  return toPage(rows, SAMPLES_PER_PAGE, ({ json }) => JSON.parse(json));
};
