import { colors, radii, typeScale } from '@/theme/tokens';

const SHOWN_MS = 4000;

const BUBBLE_STYLE = {
  padding: '12px 16px',
  borderRadius: `${radii.button}px`,
  background: colors.ink,
  color: colors.surface,
  font: `${typeScale.body.fontSize}px ${typeScale.body.fontFamily}`,
};

// Screen readers announce changes only in a live region that was already on the page.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('role', 'status');
Object.assign(region.style, {
  position: 'fixed',
  inset: 'auto 20px 104px',
  display: 'flex',
  justifyContent: 'center',
  pointerEvents: 'none',
  zIndex: '10000',
});

export function showToast(message: string): void {
  const bubble = document.createElement('div');
  bubble.textContent = message;
  Object.assign(bubble.style, BUBBLE_STYLE);
  region.replaceChildren(bubble);
  setTimeout(() => bubble.remove(), SHOWN_MS);
}
