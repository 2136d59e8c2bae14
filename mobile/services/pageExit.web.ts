/**
 * Holds the browser's own ways out until the returned function is called. Back and Forward go to
 * `ask`. Closing or reloading the tab gets the browser's question, whose words a page cannot set.
 */
export function guardPageExit(ask: (leave: () => void) => void): () => void {
  const guard = new AbortController();
  const { signal } = guard;
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      ask(() => window.navigation.traverseTo(event.destination.key));
    },
    { signal },
  );
  return () => guard.abort();
}
