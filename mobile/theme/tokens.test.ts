import { colors, tones, type ColorName } from './tokens';

/** Relative luminance, as WCAG defines it. */
function luminance(name: ColorName) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, at) => {
    const channel = parseInt(colors[name].slice(1 + at * 2, 3 + at * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

const TEXT_ON_FILL: [ColorName, ColorName][] = [
  ...Object.values(tones).map(({ text, fill }): [ColorName, ColorName] => [text, fill]),
  ['inkSoft', 'ground'],
  ['inkSoft', 'track'],
  ['inkSoft', 'wineTint'],
  ['danger', 'ground'],
  ['surface', 'wine'],
  ['surface', 'danger'],
];

it.each(TEXT_ON_FILL)('%s text on %s meets WCAG AA', (text, fill) => {
  const levels = [luminance(text) + 0.05, luminance(fill) + 0.05];
  expect(Math.max(...levels) / Math.min(...levels)).toBeGreaterThanOrEqual(4.5);
});
