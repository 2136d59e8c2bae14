import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

const ICONS: Record<string, LucideIcon> = { check: Check, close: X, 'menu-down': ChevronDown };

/** Draws the icons that Paper asks for by name, which would otherwise need an icon font. */
export function paperIcon({
  name,
  color,
  size,
}: {
  name: string;
  color?: string;
  size: number;
}): ReactNode {
  const Glyph = ICONS[name];
  return Glyph ? <Glyph color={color} size={size} /> : null;
}
