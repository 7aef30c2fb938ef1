const inView = new Set<string>();

/** Holds until the returned function is called. */
export function markInView(path: string): () => void {
  inView.add(path);
  return () => void inView.delete(path);
}

export async function isInView(path: string): Promise<boolean> {
  return inView.has(path);
}
