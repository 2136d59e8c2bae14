import ipaddr from 'ipaddr.js';

export interface Allowance {
  streams: number;
  /** In each period. */
  bytes: number;
}

export interface CrowdLimits {
  perAddress: Allowance;
  total: Allowance;
  periodMs: number;
}

export const CROWD_LIMITS: CrowdLimits = {
  // A carrier puts many phones behind one address: this is 50 tests at once, and 4 Gbps sustained.
  perAddress: { streams: 256, bytes: 300e9 },
  total: { streams: 4096, bytes: 3000e9 },
  periodMs: 600_000,
};

/** One stream's place on the server. */
export interface Seat {
  count(bytes: number): void;
  release(): void;
}

/** An IPv6 subscriber holds a whole /64, so that counts as one address. */
function subscriberOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

function fits(used: Allowance | undefined, limit: Allowance): boolean {
  return !used || (used.streams < limit.streams && used.bytes < limit.bytes);
}

/** Bounds the streams and bytes of each address and of all together. */
export class Crowd {
  private readonly byAddress = new Map<string, Allowance>();
  private readonly total: Allowance = { streams: 0, bytes: 0 };
  private periodEndsMs = 0;

  constructor(
    private readonly limits: CrowdLimits,
    private readonly nowMs: () => number,
  ) {}

  hasRoomFor(address: string): boolean {
    this.rollPeriod();
    const { total, perAddress } = this.limits;
    return fits(this.total, total) && fits(this.byAddress.get(subscriberOf(address)), perAddress);
  }

  seat(address: string): Seat {
    const subscriber = subscriberOf(address);
    const own = this.byAddress.get(subscriber) ?? { streams: 0, bytes: 0 };
    this.byAddress.set(subscriber, own);
    const add = (what: keyof Allowance, amount: number): void => {
      own[what] += amount;
      this.total[what] += amount;
    };
    add('streams', 1);
    return { count: (bytes) => add('bytes', bytes), release: () => add('streams', -1) };
  }

  private rollPeriod(): void {
    if (this.nowMs() < this.periodEndsMs) return;
    this.periodEndsMs = this.nowMs() + this.limits.periodMs;
    this.total.bytes = 0;
    for (const [subscriber, used] of this.byAddress) {
      used.bytes = 0;
      if (used.streams === 0) this.byAddress.delete(subscriber);
    }
  }
}
