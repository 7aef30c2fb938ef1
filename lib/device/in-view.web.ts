// A lock, since every tab can see it and the browser drops it with the tab that held it.
const lockName = (path: string): string => `in-view:${path}`;

export function markInView(path: string): () => void {
  let release = (): void => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  void navigator.locks.request(lockName(path), { mode: 'shared' }, () => released);
  return release;
}

export async function isInView(path: string): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.some(({ name }) => name === lockName(path));
}
