import type { TimedFix } from '@gaugelark/core/sessions/sampling';
import { createTaskQueue } from '@gaugelark/core/storage/keyValueStore';
import i18next from 'i18next';
import { watchForeground } from '@/services/foreground';
import { keepScreenAwake } from '@/services/keepAwake';
import { runRecordingClock } from '@/services/recordingClock';
import { startTracking } from '@/services/routeTracking';
import { useDrive } from '@/stores/drive';
import { holdFloorPlans } from './sync';

/**
 * Holds what keeps a drive alive: location, the clock and, failing the background, the screen. It
 * stays on through a pause, since Android cannot start it again from the background.
 */
export class DriveTracker {
  latestFix: TimedFix | null = null;
  private release: (() => Promise<void>) | null = null;
  private ended = false;
  private readonly inTurn = createTaskQueue();

  get active(): boolean {
    return this.release !== null;
  }

  /** Starts, or starts again with the permissions as they are now. */
  start(): Promise<void> {
    return this.inTurn(async () => {
      if (this.ended) return;
      await this.letGo();
      const { screenOnly, stop } = await startTracking((fix) => this.note(fix), {
        title: i18next.t('drive:notification.title'),
        body: i18next.t('drive:notification.body'),
      });
      runRecordingClock(true);
      const releasePlans = holdFloorPlans();
      const letSleep = screenOnly ? keepScreenAwake() : null;
      // The permission may have been given meanwhile, and a browser drops a hidden tab's wake lock.
      const unwatch = watchForeground((inForeground) => {
        if (inForeground && screenOnly) this.start().catch(() => undefined);
      });
      this.release = () => {
        unwatch();
        releasePlans();
        letSleep?.();
        runRecordingClock(false);
        return stop();
      };
      useDrive.setState({ screenOnly });
    });
  }

  end(): Promise<void> {
    this.ended = true;
    return this.inTurn(() => this.letGo());
  }

  private async letGo(): Promise<void> {
    const { release } = this;
    this.release = null;
    // It fails if the system has already ended the updates.
    await release?.().catch(() => undefined);
  }

  /** The background task can deliver a fix after a newer one has come. */
  private note(fix: TimedFix): void {
    const known = this.latestFix;
    if (!known || fix.atMs >= known.atMs || known.atMs > Date.now()) this.latestFix = fix;
  }
}
