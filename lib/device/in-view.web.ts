// A lock, since every tab can see it and the browser drops it with the tab that held it.
const lockName = (view: string): string => `in-view:${view}`;

export function markInView(view: string): () => void {
  let release = (): void => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  void navigator.locks.request(lockName(view), { mode: 'shared' }, () => released);
  return release;
}

export async function isInView(view: string): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.some(({ name }) => name === lockName(view));
}
