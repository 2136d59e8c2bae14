/** Every value of the look. Tailwind reads this file too, so it imports nothing. */

/** Each is also a class, as in `bg-wineTint` or `border-line`. */
export const colors = {
  wine: '#7A1F2B',
  wineTint: '#F0D9DC',
  gold: '#D4AF37',
  goldLine: '#B8942A',
  goldTint: '#F5EDD0',
  ground: '#FAF8F5',
  surface: '#FFFFFF',
  sunken: '#F3F0EB',
  track: '#ECE7E0',
  line: '#E7E5E4',
  outline: '#8A837D',
  ink: '#1C1917',
  inkSoft: '#57534E',
  good: '#166534',
  goodTint: '#DCFCE7',
  caution: '#92400E',
  cautionTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  scrim: 'rgba(28, 25, 23, 0.45)',
} as const;
export type ColorName = keyof typeof colors;

/** What a pill, tile or notice means, as a text colour on its own tint. */
export const tones = {
  brand: { text: 'wine', fill: 'wineTint' },
  neutral: { text: 'inkSoft', fill: 'sunken' },
  good: { text: 'good', fill: 'goodTint' },
  caution: { text: 'caution', fill: 'cautionTint' },
  danger: { text: 'danger', fill: 'dangerTint' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;
export type Tone = keyof typeof tones;

/**
 * The scale for RSRP and latency. It runs from blue to orange, which stay apart under the common
 * kinds of colour blindness, and keeps clear of the wine.
 */
export const signalColors = {
  strong: '#08519C',
  fair: '#56B4E9',
  weak: '#F0C93B',
  poor: '#D55E00',
  unknown: '#8A837D',
} as const;

export const radii = { tile: 12, button: 14, card: 20 } as const;

/** `edge` is the screen's margin, `target` the least a thumb needs, `content` the widest column. */
export const sizes = { edge: 20, gap: 12, target: 44, content: 640 } as const;

export const iconSizes = { small: 16, regular: 20, large: 28 } as const;

export const cardShadow = '0px 6px 18px rgba(28, 25, 23, 0.06)';

export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typeScale = {
  gauge: { fontFamily: fonts.bold, fontSize: 56, lineHeight: 64, letterSpacing: -2 },
  figure: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 42, letterSpacing: -1.2 },
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof typeScale;
