/** Ends a run as failed. Its message is for the user. */
export class ToolFailure extends Error {}

/** Turns a request away before anything is probed. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}
