/** Why recording needs the screen to stay on. */
export type ScreenOnlyReason = 'permission' | 'browser' | 'failed';

export interface Tracking {
  /** Null when it goes on in the background. */
  screenOnly: ScreenOnlyReason | null;
  stop(): Promise<void>;
}

/** The words of Android's persistent notification. */
export interface TrackingNotice {
  title: string;
  body: string;
}
