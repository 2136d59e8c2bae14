/** Gives up the right to record, or null if another tab has it. A phone runs one app. */
export async function claimRecording(_onAskedToStop: () => void): Promise<(() => void) | null> {
  return () => {};
}

/** Resolves once no other tab records. */
export async function stopOtherRecorders(): Promise<void> {}
