/**
 * The history holds at least one entry for each step that Back can take. Entries are added as the
 * steps are made, because browsers skip those that a page adds without a tap. None is ever taken
 * away, since that happens later and would cut into a reload; spare ones are passed over instead.
 */
const takers: { onBack: () => void }[] = [];

function depthOfEntry(): number {
  return (history.state as { depth?: number } | null)?.depth ?? 0;
}

let depth = depthOfEntry();

function addEntries(): void {
  while (depth < takers.length) history.pushState({ depth: ++depth }, '');
}

addEventListener('popstate', () => {
  const wentBack = depthOfEntry() < depth;
  depth = depthOfEntry();
  if (!wentBack) return;
  const taker = takers.at(-1);
  if (!taker) return history.go(-depth - 1);
  taker.onBack();
  // For a step that has stayed, as the room does.
  requestAnimationFrame(() => setTimeout(addEntries));
});

export function takeBack(onBack: () => void): () => void {
  const taker = { onBack };
  takers.push(taker);
  addEntries();
  return () => void takers.splice(takers.indexOf(taker), 1);
}
