/** `copied`: there is no share sheet here, so the text went to the clipboard. */
export type ShareOutcome = 'shared' | 'dismissed' | 'copied';
