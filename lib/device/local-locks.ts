import { inTurns } from '@/lib/core/in-turns';

export interface Locks {
  /** Runs the task once no other one of this name is running. */
  exclusively: <T>(name: string, task: () => Promise<T>) => Promise<T>;
  /** Holds a shared lock until the returned function is called. */
  hold: (name: string) => () => void;
  isHeld: (name: string) => Promise<boolean>;
}

/** Locks that reach no further than this copy of the app. */
export function createLocalLocks(): Locks {
  const queues = new Map<string, ReturnType<typeof inTurns>>();
  const held: string[] = [];
  return {
    exclusively: (name, task) => {
      const inTurn = queues.get(name) ?? inTurns();
      queues.set(name, inTurn);
      return inTurn(task);
    },
    hold: (name) => {
      held.push(name);
      return () => void held.splice(held.indexOf(name), 1);
    },
    isHeld: async (name) => held.includes(name),
  };
}
