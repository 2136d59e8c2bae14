import { curvePaths, roundCeiling } from './curvePaths';
import { DIAL, dialPoint, dialShare } from './dial';

describe('the dial', () => {
  const marks = [0, 1, 10, 100, 1000];

  it.each([
    [0, 0],
    [0.25, 0.125],
    [1, 0.25],
    [Math.sqrt(1000), 0.625],
    [1000, 1],
    [40_000, 1],
    [NaN, 0],
  ])('puts %d at %d of its sweep', (value, share) => {
    expect(dialShare(value, marks)).toBeCloseTo(share);
  });

  it('fits its box, stroke included', () => {
    const edge = DIAL.stroke / 2;
    for (let share = 0; share <= 1; share += 1 / 64) {
      const { x, y } = dialPoint(share, DIAL.radius);
      expect(Math.min(x, y, DIAL.width - x, DIAL.height - y)).toBeGreaterThanOrEqual(edge);
    }
  });
});

describe('curves', () => {
  const plot = { width: 100, height: 50, spanMs: 2000, ceilingMbps: 10 };

  it('draws each mean at the middle of its step, and stops where the data stops', () => {
    expect(curvePaths({ stepMs: 500, mbps: [2, 10] }, plot)).toEqual({
      line: 'M0.0 40.0L12.5 40.0L37.5 0.0L50.0 0.0',
      area: 'M0.0 40.0L12.5 40.0L37.5 0.0L50.0 0.0V50H0Z',
    });
  });

  it('draws nothing before the first step', () => {
    expect(curvePaths({ stepMs: 500, mbps: [] }, plot)).toBeNull();
  });

  it.each([
    [0, 1],
    [0.37, 0.4],
    [48.3, 50],
    [100, 100],
    [1001, 1500],
  ])('tops an axis that holds %d at %d', (value, ceiling) => {
    expect(roundCeiling(value)).toBeCloseTo(ceiling);
  });
});
