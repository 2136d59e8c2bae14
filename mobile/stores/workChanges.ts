import { create } from 'zustand';

const changes = create(() => 0);

export function announceWorkChange(): void {
  changes.setState((count) => count + 1, true);
}

/** Reports each change to the stored lists or the waiting moves. Returns a function that stops. */
export function watchWorkChanges(listener: () => void): () => void {
  return changes.subscribe(() => listener());
}
