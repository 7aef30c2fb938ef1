import { createLocalLocks, type Locks } from './local-locks';

/** Every tab sees these, and the browser drops them with the tab that held them. */
const browserLocks: Locks = {
  exclusively: async (name, task) => await navigator.locks.request(name, task),
  hold: (name) => {
    let release = (): void => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    void navigator.locks.request(name, { mode: 'shared' }, () => released);
    return release;
  },
  isHeld: async (name) => {
    const { held = [] } = await navigator.locks.query();
    return held.some((lock) => lock.name === name);
  },
};

// A page on plain HTTP, as a phone gets it from `npm run dev`, has no Web Locks. Two of its tabs may then send the same
// item, which the server takes once.
export const locks = 'locks' in navigator ? browserLocks : createLocalLocks();
