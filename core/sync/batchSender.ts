import { MAX_SYNC_BYTES, MAX_SYNC_RECORDS, type SyncEntry, type SyncOutcome } from '../api/sync';
import type { Clock } from '../clock';
import type { Errand, SyncLink } from './link';

/** One place is left for the session that travels with its rows. */
const LARGEST_BATCH = MAX_SYNC_RECORDS - 1;
/** A batch twice as large as one that took this long still ends well inside the 15 s timeout. */
const QUICK_MS = 4000;
/** A UTF-16 unit takes at most three bytes of UTF-8. */
const MAX_BODY_LENGTH = MAX_SYNC_BYTES / 3;

/** Sends batches of a size that the link can carry before a call times out. */
export class BatchSender {
  /** How many records to put in the next batch. */
  limit = LARGEST_BATCH;

  constructor(
    private readonly link: SyncLink,
    private readonly clock: Pick<Clock, 'nowMs'>,
  ) {}

  /** One outcome for each entry. Only a verdict on a single record is ever `refused`. */
  async send(records: SyncEntry[], errand: Errand): Promise<SyncOutcome[]> {
    const divisible = records.length > 1;
    if (divisible && JSON.stringify({ records }).length > MAX_BODY_LENGTH) {
      return this.inHalves(records, errand);
    }
    try {
      return await this.post(records, errand);
    } catch (error) {
      const trouble = this.link.troubleOf(error);
      // A batch too long for the gap between a drive's pings would be aborted every time.
      const tooSlow = trouble === 'silent' || errand.signal.aborted;
      if (tooSlow) this.limit = Math.ceil(Math.min(this.limit, records.length) / 4);
      if (trouble !== 'tooLarge') throw error;
      const { message } = error as Error;
      return divisible ? this.inHalves(records, errand) : [{ status: 'refused', message }];
    }
  }

  private async post(records: SyncEntry[], errand: Errand): Promise<SyncOutcome[]> {
    const startMs = this.clock.nowMs();
    const { outcomes } = await this.link.call('sync', { body: { records } }, errand);
    if (outcomes.length !== records.length) throw new Error('The server skipped some records');
    if (this.clock.nowMs() - startMs < QUICK_MS) {
      this.limit = Math.min(LARGEST_BATCH, Math.max(this.limit, 2 * records.length));
    }
    return outcomes;
  }

  private async inHalves(records: SyncEntry[], errand: Errand): Promise<SyncOutcome[]> {
    const middle = Math.ceil(records.length / 2);
    const first = await this.send(records.slice(0, middle), errand);
    return [...first, ...(await this.send(records.slice(middle), errand))];
  }
}
