import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 400;

/** The text as it was when the typing last paused. */
export function useDebounced(typed: string): string {
  const [debounced, setDebounced] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return debounced;
}
