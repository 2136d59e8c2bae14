import type { UploadedSession } from '../api/review';
import { syncEntrySchema, type SyncEntry, type SyncKind, type SyncOutcome } from '../api/sync';
import { areaOf, centreOf } from '../enterprise/areaGrid';
import type { Member } from '../records/member';
import { refuse, type EnterpriseData, type HeldRecord } from './enterpriseData';
import type { StandInHandlers } from './enterprisePlanning';

type Held<Kind extends SyncKind> = Extract<HeldRecord, { kind: Kind }>;

const allOf = <Kind extends SyncKind>({ records }: EnterpriseData, kind: Kind) =>
  records.filter((held) => held.kind === kind) as Held<Kind>[];
const find = <Kind extends SyncKind>(data: EnterpriseData, kind: Kind, id: string | null) =>
  allOf(data, kind).find(({ record }) => record.id === id);
const sessionIdOf = ({ record }: SyncEntry) => ('sessionId' in record ? record.sessionId : null);
const timeOf = ({ record }: SyncEntry) =>
  Date.parse(
    'ts' in record ? record.ts : 'createdAt' in record ? record.createdAt : record.startedAt,
  );
const maySee = ({ role, userId }: Member, held: HeldRecord) =>
  role === 'manager' || held.userId === userId;
const isAnothers = (ownerId: string | undefined, { userId }: Member) =>
  (ownerId ?? userId) !== userId;

function partsOf<Kind extends SyncKind>(data: EnterpriseData, kind: Kind, sessionId: string) {
  const parts = allOf(data, kind).filter((held) => sessionIdOf(held) === sessionId);
  return parts
    .sort((a, b) => timeOf(a) - timeOf(b))
    .map(({ record }) => record as Held<Kind>['record']);
}

function store(data: EnterpriseData, caller: Member, entry: SyncEntry): SyncOutcome {
  const { kind, record } = entry;
  const held = find(data, kind, record.id);
  const deleter = kind === 'result' ? data.deletedResults.get(record.id) : undefined;
  const owners = [held?.userId, deleter, find(data, 'session', sessionIdOf(entry))?.userId];
  if (owners.some((ownerId) => isAnothers(ownerId, caller))) {
    return { status: 'refused', message: 'This record belongs to another member' };
  }
  if (deleter) return { status: 'deleted' };
  if (entry.kind === 'result') entry.record.synced = true;
  if (entry.kind === 'feedback') entry.record.userId = caller.userId;
  if (!held) data.records.push({ ...entry, userId: caller.userId });
  else if (entry.revision > held.revision) Object.assign(held, entry);
  return { status: 'stored' };
}

function uploaded(data: EnterpriseData, { record, userId }: Held<'session'>): UploadedSession {
  return {
    session: record,
    memberId: userId,
    memberEmail: [...data.members, ...data.removedMembers].find((one) => one.userId === userId)!
      .email,
    workOrderTitle: data.orders.find(({ id }) => id === record.workOrderId)?.title ?? null,
    sampleCount: partsOf(data, 'sample', record.id).length,
    hasFloorPlan: data.floorPlans.has(record.id),
  };
}

function openSession(data: EnterpriseData, caller: Member, id: string) {
  const held = find(data, 'session', id) ?? refuse(404, 'There is no such session');
  return maySee(caller, held)
    ? held
    : refuse(403, "Only a manager can see another member's session");
}

function counted<Key>(keys: Key[]) {
  const counts = new Map<Key, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a);
}

/** Sync, and reading back what it brought. Every list is one page. */
export const RECORDS = {
  sync: (data, { body, caller }) => ({
    outcomes: body.records.map((sent): SyncOutcome => {
      const { data: entry, error } = syncEntrySchema.safeParse(sent);
      return error ? { status: 'refused', message: error.message } : store(data, caller, entry);
    }),
  }),
  deleteResult(data, { params: { id }, caller }) {
    const held = find(data, 'result', id);
    if (isAnothers(held?.userId ?? data.deletedResults.get(id), caller)) {
      refuse(403, 'This result belongs to another member');
    }
    data.records = data.records.filter((other) => other !== held);
    data.deletedResults.set(id, caller.userId);
    return {};
  },
  uploadFloorPlan(data, { params: { id }, body, caller }) {
    if (isAnothers((find(data, 'session', id) ?? data.floorPlans.get(id))?.userId, caller)) {
      refuse(403, 'This session belongs to another member');
    }
    data.floorPlans.set(id, { ...body, userId: caller.userId });
    return {};
  },
  readFloorPlan(data, { params }) {
    const plan = data.floorPlans.get(params.id) ?? refuse(404, 'There is no such floor plan');
    return { jpegBase64: plan.jpegBase64 };
  },

  listSessions(data, { query: { workOrderId }, caller }) {
    const sessions = allOf(data, 'session')
      .filter((held) => maySee(caller, held))
      .filter(({ record }) => !workOrderId || record.workOrderId === workOrderId)
      .sort((a, b) => timeOf(b) - timeOf(a));
    return { items: sessions.map((held) => uploaded(data, held)), next: null };
  },
  readSession: (data, { params: { id }, caller }) => ({
    ...uploaded(data, openSession(data, caller, id)),
    steps: partsOf(data, 'step', id),
    results: partsOf(data, 'result', id),
    events: partsOf(data, 'feedback', id),
  }),
  listSamples(data, { params: { id }, caller }) {
    openSession(data, caller, id);
    return { items: partsOf(data, 'sample', id), next: null };
  },
  feedbackSummary(data) {
    const reports = allOf(data, 'feedback').map(({ record }) => record);
    const areas = reports.flatMap(({ lat, lon }) =>
      lat === null || lon === null ? [] : areaOf({ lat, lon }),
    );
    const categories = Object.fromEntries(counted(reports.map(({ category }) => category)));
    const carriers = counted(reports.map(({ carrier }) => carrier));
    return {
      total: reports.length,
      automatic: reports.filter(({ auto }) => auto).length,
      byCategory: { no_signal: 0, slow_data: 0, dropped_call: 0, other: 0, ...categories },
      byCarrier: carriers.map(([carrier, count]) => ({ carrier, count })),
      areas: counted(areas).map(([area, count]) => ({ ...centreOf(area), count })),
      inOtherAreas: 0,
      withoutLocation: reports.length - areas.length,
    };
  },
} satisfies Partial<StandInHandlers>;
