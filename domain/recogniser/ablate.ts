export const OFF = new Set<string>();
export const SEEN = new Set<string>();
export const on = (name: string): boolean => (SEEN.add(name), !OFF.has(name));
