import { z } from 'zod';
import { idSchema } from '../records/fields';
import { smallKind } from '../storage/layout';

export const MAX_REFUSAL_LENGTH = 300;

const refusalSchema = z.object({
  /** From `refusalId`. */
  id: z.string(),
  /** The session that is incomplete on the server because of this. */
  sessionId: idSchema.nullable(),
  /** The server's words. Null for a floor plan that is no longer on the device. */
  message: z.string().max(MAX_REFUSAL_LENGTH).nullable(),
  dismissed: z.boolean(),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** `part` is any of a session's rows or its plan. `session` means that no more of it will be sent. */
export type RefusedThing = LooseKind | 'deletion' | 'part' | 'session';

/** Records that are sent one by one, unlike a session's rows. An attachment is a personal result. */
export const LOOSE_KINDS = ['result', 'attachment', 'feedback', 'diagnosticRun'] as const;
export type LooseKind = (typeof LOOSE_KINDS)[number];

export function refusalId(thing: RefusedThing, id: string): string {
  return `${thing}/${id}`;
}

const resultMarkSchema = z.object({ id: z.string(), resultId: idSchema });
export type ResultMark = z.infer<typeof resultMarkSchema>;

/** What a server said no to, so that it is reported and not sent again. */
export const REFUSAL_KIND = smallKind('syncRefusals', refusalSchema);
/** A result that was deleted here, until its member's server has been told. */
export const DELETION_KIND = smallKind('resultDeletions', resultMarkSchema);
/** A personal result that goes, or went, to a member's server with one of their reports. */
export const ATTACHMENT_KIND = smallKind('resultAttachments', resultMarkSchema);
