/** The dial is drawn in a box of these units and scaled to fit the screen. */
export const DIAL = { width: 320, height: 252, centre: 160, radius: 146, stroke: 18 } as const;

const SWEEP_RADIANS = (240 * Math.PI) / 180;

export const ARC_LENGTH = DIAL.radius * SWEEP_RADIANS;

/** The point at a share of the sweep, from 0 at the lower left to 1 at the lower right. */
export function dialPoint(share: number, radius: number): { x: number; y: number } {
  'worklet';
  const angle = (share - 0.5) * SWEEP_RADIANS;
  return { x: DIAL.centre + radius * Math.sin(angle), y: DIAL.centre - radius * Math.cos(angle) };
}

const start = dialPoint(0, DIAL.radius);
const end = dialPoint(1, DIAL.radius);
export const ARC_PATH = `M${start.x} ${start.y}A${DIAL.radius} ${DIAL.radius} 0 1 1 ${end.x} ${end.y}`;

/**
 * Where a value sits on a dial whose marks, rising from 0, are evenly spaced. The scale is
 * logarithmic between marks, and a square root up to the first so that a crawl still shows.
 */
export function dialShare(value: number, marks: readonly number[]): number {
  if (!(value > 0)) return 0;
  const next = marks.findIndex((mark) => mark > value);
  const [low, high] = [marks[next - 1], marks[next]];
  if (low === undefined || high === undefined) return 1;
  const within = low === 0 ? Math.sqrt(value / high) : Math.log(value / low) / Math.log(high / low);
  return (next - 1 + within) / (marks.length - 1);
}
