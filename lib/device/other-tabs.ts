// A phone runs one copy of the app, so nobody shares its storage.

export function onChangeByOtherTab(_keyPrefix: string, _listener: () => void): () => void {
  return () => {};
}
