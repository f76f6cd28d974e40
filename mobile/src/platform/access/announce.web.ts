// A live region speaks only if it was in the page before its text changed.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
let clearing: ReturnType<typeof setTimeout> | undefined;

export function announce(text: string): void {
  // As a label, so that a search of the page finds the text only where it can be seen.
  const note = document.createElement('span');
  note.setAttribute('role', 'img');
  note.setAttribute('aria-label', text);
  region.append(note);
  clearTimeout(clearing);
  clearing = setTimeout(clearAnnouncements, 3_000);
}

/** A browser says an alert by itself. */
export function announceAlert(_text: string): void {}

export function clearAnnouncements(): void {
  region.replaceChildren();
}
