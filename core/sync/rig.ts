import type { BatchSender } from './batchSender';
import type { Errand, SyncLink } from './link';
import type { Outbox } from './outbox';

/** What one round of uploading works with. */
export interface SyncRig extends Errand {
  outbox: Outbox;
  link: SyncLink;
  sender: BatchSender;
  /** A session's floor plan as base64 JPEG, or null if it is no longer on the device. */
  readPlan(sessionId: string): Promise<string | null>;
  /** True while pings would cut a plan's upload short, again and again. */
  plansWait(): boolean;
}
