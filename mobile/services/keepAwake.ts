import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until the returned function is called. A refusal changes nothing else. */
export function keepScreenAwake(): () => void {
  const tag = `gaugelark-${holds++}`;
  const activation = activateKeepAwakeAsync(tag);
  activation.catch(() => undefined);
  // A browser grants the lock later, and releasing it before that would leave it held.
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
