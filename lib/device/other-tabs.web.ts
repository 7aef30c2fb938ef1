export function onChangeByOtherTab(keyPrefix: string, listener: () => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => {
    if (key === null || key.startsWith(keyPrefix)) listener();
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}

export async function inOneTabAtATime<T>(name: string, task: () => Promise<T>): Promise<T> {
  return await navigator.locks.request(name, task);
}
