import type { DistanceUnit } from '../format/units';
import { metresPerUnit } from './projection';
import type { Viewport } from './viewport';

export interface ScaleBar {
  /** In screen points. */
  width: number;
  amount: number;
  unit: 'm' | 'km' | 'ft' | 'mi';
}

const METRES = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };
const UNITS = { km: ['m', 'km'], miles: ['ft', 'mi'] } as const;
const MAX_WIDTH = 96;

function roundedDown(amount: number): number {
  const power = 10 ** Math.floor(Math.log10(amount));
  return power * ([5, 2].find((step) => step * power <= amount) ?? 1);
}

/** The longest round distance that fits, true at the centre of a projected view. */
export function scaleBarOf(view: Viewport, preferred: DistanceUnit): ScaleBar {
  const metresPerPoint = metresPerUnit(view.center) / view.scale;
  const roomM = metresPerPoint * MAX_WIDTH;
  const [small, large] = UNITS[preferred];
  const unit = roomM >= METRES[large] ? large : small;
  const amount = roundedDown(roomM / METRES[unit]);
  return { width: (amount * METRES[unit]) / metresPerPoint, amount, unit };
}
