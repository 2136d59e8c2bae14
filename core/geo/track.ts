import { including, type Bounds } from './plane';
import type { Position } from './position';
import { project } from './projection';

export interface TrackPoint extends Position {
  /** RSRP in dBm or latency in ms; null where nothing was measured. */
  value: number | null;
  /** Recording or the position was interrupted before this point, so no line leads to it. */
  afterGap?: boolean;
}

export type Track = readonly TrackPoint[];

/**
 * Folds a growing track into a state, visiting each point once. A track counts as grown when it
 * still holds the very objects that it began and ended with; any other starts a new state.
 */
export function trackFolder<State>(
  start: () => State,
  add: (state: State, point: TrackPoint, anchor: Position) => void,
): (track: Track) => State {
  let state = start();
  let seen: { count: number; first?: TrackPoint; last?: TrackPoint } = { count: 0 };
  return (track) => {
    const first = track[0];
    const grown = first === seen.first && track[seen.count - 1] === seen.last;
    if (!grown) state = start();
    if (first) track.slice(grown ? seen.count : 0).forEach((point) => add(state, point, first));
    seen = { count: track.length, first, last: track.at(-1) };
    return state;
  };
}

/** Makes a function that gives a growing track's projected bounds. */
export function trackBoundsReader(): (track: Track) => Bounds | null {
  const fold = trackFolder<{ bounds: Bounds | null }>(
    () => ({ bounds: null }),
    (state, point, anchor) => {
      state.bounds = including(state.bounds, project(point, anchor));
    },
  );
  return (track) => fold(track).bounds;
}
