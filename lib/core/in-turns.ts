type TakeTurn = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs the tasks that it is given one after the other, whether or not they fail. */
export function inTurns(): TakeTurn {
  let previous: Promise<unknown> = Promise.resolve();
  return (task) => {
    const turn = previous.then(task, task);
    previous = turn;
    return turn;
  };
}
