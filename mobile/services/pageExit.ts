/** A phone has no way out of a screen that its navigator does not see. */
export function guardPageExit(_ask: (leave: () => void) => void): () => void {
  return () => {};
}
