import type * as Phone from './recordingClaim';

const NAME = 'gaugelark-recording';
const STOP_WAIT_MS = 10_000;

/** The browser frees the lock when its tab closes or crashes. */
export const claimRecording: typeof Phone.claimRecording = (onAskedToStop) =>
  new Promise((answer, fail) => {
    navigator.locks
      .request(NAME, { ifAvailable: true }, async (lock) => {
        if (!lock) return answer(null);
        const channel = new BroadcastChannel(NAME);
        channel.onmessage = onAskedToStop;
        await new Promise<void>((release) => answer(release));
        channel.close();
      })
      .catch(fail);
  });

export const stopOtherRecorders: typeof Phone.stopOtherRecorders = async () => {
  const channel = new BroadcastChannel(NAME);
  channel.postMessage('stop');
  channel.close();
  await navigator.locks.request(NAME, { signal: AbortSignal.timeout(STOP_WAIT_MS) }, () => {});
};
