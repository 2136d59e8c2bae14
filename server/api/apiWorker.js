// The thread's entry when the server runs from source. The build gives worker.ts this name.
// Node 20 does not pass a loader on to a thread, so it is registered again.
import { register } from 'tsx/esm/api';

register();
await import('./worker.ts');
