const LINGER_MS = 3000;

// Screen readers only follow a live region that was on the page before it changed.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('aria-live', 'polite');
Object.assign(region.style, {
  position: 'fixed',
  top: '0',
  width: '1px',
  height: '1px',
  overflow: 'hidden',
  clipPath: 'inset(50%)',
});

export function announce(text: string): void {
  const line = region.appendChild(document.createElement('p'));
  line.textContent = text;
  setTimeout(() => line.remove(), LINGER_MS);
}
