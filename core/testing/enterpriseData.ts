import type { SyncEntry } from '../api/sync';
import type { PlannedCampaign } from '../records/campaign';
import type { Member } from '../records/member';
import type { WorkOrder } from '../records/workOrder';

export const STAND_IN_ORG = { id: 'org', name: 'Example Mobile' };
/** The code that the stand-in "sends". */
export const STAND_IN_CODE = '123456';

export type HeldRecord = SyncEntry & { userId: string };

/** All that the stand-in holds, for one organisation. Tests read and change it freely. */
export class EnterpriseData {
  members: Member[] = [];
  removedMembers: Member[] = [];
  campaigns: PlannedCampaign[] = [];
  orders: WorkOrder[] = [];
  records: HeldRecord[] = [];
  /** Each deleted result's member, by its id. */
  readonly deletedResults = new Map<string, string>();
  readonly floorPlans = new Map<string, { userId: string; jpegBase64: string }>();
  /** Each live token's member id. */
  readonly tokens = new Map<string, string>();
  /** The addresses that have an unused code. */
  readonly codesSent = new Set<string>();
  private lastId = 0;

  newId(): string {
    return `made-${++this.lastId}`;
  }

  /** Enrols the member if need be, and gives a live token. */
  admit(member: Member, token = this.newId()): string {
    this.members = [...this.members.filter(({ userId }) => userId !== member.userId), member];
    this.tokens.set(token, member.userId);
    return token;
  }
}

export class StandInRefusal extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

export function refuse(status: number, message: string): never {
  throw new StandInRefusal(status, message);
}
