import { AppState } from 'react-native';

/**
 * Reports moves to the background and back, or a browser tab being hidden and shown. Returns a
 * function that stops watching. iOS's `inactive`, as under a permission prompt, is not a move.
 */
export function watchForeground(listener: (inForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' || state === 'background') listener(state === 'active');
  });
  return () => subscription.remove();
}

export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}
