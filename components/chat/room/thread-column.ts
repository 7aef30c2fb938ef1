/** Keeps the two sides of a chat within sight of each other on a large screen. */
export const THREAD_COLUMN = { width: '100%', maxWidth: 860, alignSelf: 'center' } as const;
