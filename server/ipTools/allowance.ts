import { Refusal } from '../api/refusal';

interface Quota {
  /** Of each of ping, traceroute and DNS, in one period. */
  runs: number;
  scans: number;
}

export interface ToolLimits {
  member: Quota;
  /** For each address, when the tools are open to everyone. */
  stranger: Quota;
  periodMs: number;
  atOnce: { perCaller: number; strangers: number; total: number };
  deadlineMs: number;
}

export const TOOL_LIMITS: ToolLimits = {
  // A drive test that loops over one short step runs a tool every second.
  member: { runs: 600, scans: 30 },
  stranger: { runs: 30, scans: 6 },
  periodMs: 600_000,
  // Strangers never take the places that members need.
  atOnce: { perCaller: 3, strangers: 8, total: 32 },
  // Above the slowest run: 30 hops of three probes, each unanswered for 2 s.
  deadlineMs: 200_000,
};

export interface Caller {
  key: string;
  /** A member, or the operator under `--local`. */
  trusted: boolean;
}

/** Bounds the runs that are under way. */
export class Places {
  private readonly taken = new Set<Caller>();

  constructor(private readonly limits: ToolLimits['atOnce']) {}

  /** Returns a function that gives the place back. */
  take(caller: Caller): () => void {
    const { perCaller, strangers, total } = this.limits;
    const others = [...this.taken];
    if (others.filter(({ key }) => key === caller.key).length >= perCaller) {
      throw new Refusal(429, `You have ${perCaller} runs under way. Wait for one to end`);
    }
    const crowded = !caller.trusted && others.filter(({ trusted }) => !trusted).length >= strangers;
    if (crowded || others.length >= total) {
      throw new Refusal(503, 'The server is busy with other runs. Try again in a minute');
    }
    const place = { ...caller };
    this.taken.add(place);
    return () => this.taken.delete(place);
  }
}
