const KEPT_MS = 5000;

// Outside the app's tree, so that a message outlives the screen that sent it.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('aria-live', 'polite');
region.dataset.testid = 'announcements';
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(message: string): void {
  const line = region.appendChild(document.createElement('p'));
  line.textContent = message;
  setTimeout(() => line.remove(), KEPT_MS);
}
