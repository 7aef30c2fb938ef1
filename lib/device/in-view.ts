const inView = new Set<string>();

/** Holds until the returned function is called. */
export function markInView(view: string): () => void {
  inView.add(view);
  return () => void inView.delete(view);
}

export async function isInView(view: string): Promise<boolean> {
  return inView.has(view);
}
