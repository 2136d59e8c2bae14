/** Ends a run as failed. Its message is for the user. */
export class ToolFailure extends Error {}
